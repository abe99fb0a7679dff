import { expect, it } from "vitest";
import { planHousehold } from "..";
import { directory, ELECTRICITY, flat, idOf, stamp, WATER } from "../testing";

it("writes a new household together with its members, in order", () => {
    const { writes } = planHousehold(idOf(2), flat, directory, stamp, { memberNames: [" Zoe ", "Abe"] });
    expect(writes.households).toMatchObject([{ id: idOf(2) }]);
    expect(writes.members).toMatchObject(["Zoe", "Abe"].map((name) => ({ name, householdId: idOf(2) })));
});

it("refuses the household when a member's name is invisible", () => {
    const outcome = planHousehold(idOf(2), flat, directory, stamp, { memberNames: ["Zoe", "\u200b"] });
    expect(outcome.refusal).toEqual({ code: "required" });
});

it("lifts only the dismissals that are asked for again", () => {
    const dismissals = [WATER, ELECTRICITY].map((categoryId) => ({ categoryId, through: null }));
    const stored = { ...directory, households: [{ ...flat, dismissals }] };
    const { writes } = planHousehold(flat.id, flat, stored, stamp, { askAgain: [WATER] });
    expect(writes.households[0].dismissals).toEqual([dismissals[1]]);
});

import { expect, it } from "vitest";
import { namesakeOf, planCategory, planHousehold, planMember } from "..";
import { ana, directory, flat, idOf, stamp } from "../testing";

const [electricity, water] = directory.categories;

it.each(["\u200b", "\u200e \u202e", "\u2060\u00ad", "\u3164", "\u2800", "\ufe0f"])(
    "takes the name %j as empty",
    (name) => {
        const outcomes = [
            planHousehold(flat.id, { ...flat, name }, directory, stamp),
            planMember(ana, { ...ana, name }, directory, stamp),
            planCategory(water.id, { ...water, name }, directory),
        ];
        for (const { refusal } of outcomes) expect(refusal).toEqual({ code: "required" });
    }
);

it.each(["👩\u200d🔧", "علی\u200cرضا"])("keeps the joiners in %s", (name) => {
    expect(planMember(ana, { ...ana, name }, directory, stamp).writes.members[0].name).toBe(name);
});

it.each(["Water", " wATER ", "Wa\u200bter"])("refuses a second category named %j", (name) => {
    for (const id of [idOf(99), electricity.id]) {
        expect(planCategory(id, { ...water, name }, directory).refusal).toEqual({ code: "categoryNameTaken" });
    }
});

it("lets a stored twin be edited under its name", () => {
    const twin = { ...water, id: idOf(99) };
    const { writes } = planCategory(twin.id, { ...twin, unit: "l" }, { ...directory, categories: [water, twin] });
    expect(writes.categories).toEqual([{ ...twin, unit: "l" }]);
});

it("finds a namesake only among the household's other members, and minds accents", () => {
    const newcomer = { ...ana, id: idOf(99), name: "ANA " };
    expect(namesakeOf(newcomer, [ana])).toBe(ana);
    expect(namesakeOf(ana, [ana])).toBeUndefined();
    expect(namesakeOf({ ...newcomer, householdId: idOf(2) }, [ana])).toBeUndefined();
    expect(namesakeOf({ ...newcomer, name: "Ána" }, [ana])).toBeUndefined();
});

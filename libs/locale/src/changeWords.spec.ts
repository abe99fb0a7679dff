import { planBillEdit, planTransferDeletion } from "@splitter/ledger";
import { billIn, CREATED, directory, idOf, inputOf, readingsOf, stamp, WATER } from "@splitter/ledger/testing";
import { expect, it } from "vitest";
import { createLocale, currencyOf, describeChange } from ".";

const wordsFor = ({ writes }) => describeChange(writes.changes[0], createLocale("en", currencyOf("USD")));
const paid = [{ transferId: idOf(8), paidOn: "2025-03-01", note: "Bank" }];
const january = billIn("2025-01", { readings: readingsOf(400, 500), paid });
const february = billIn("2025-02", { readings: readingsOf(500, 600), paid });
const edited = (changes, corrections) =>
    planBillEdit(january, { terms: inputOf(january, changes), seenUpdatedAt: CREATED }, corrections, directory, stamp);

it("gives old readings the unit that they had", () => {
    expect(wordsFor(edited({ categoryId: WATER, readings: readingsOf(4, 5) })).lines).toContain(
        "Readings 400–500 kWh → 4–5 m³"
    );
});

it("names the other bill that an action corrected", () => {
    expect(
        wordsFor(edited({ readings: readingsOf(400, 590) }, [{ bill: february, readings: readingsOf(590, 600) }])).lines
    ).toEqual([
        "Readings 400–500 kWh → 400–590 kWh",
        "Electricity · February 2025: Readings 500–600 kWh → 590–600 kWh",
    ]);
});

it("shows a deleted transfer as one amount", () => {
    expect(
        wordsFor(planTransferDeletion(idOf(8), { bills: [january, february], credits: [] }, directory, stamp))
    ).toEqual({
        title: "Transfer from Ana deleted",
        subject: "2 bills",
        lines: ["$80.00 · 1 Mar 2025 · Bank"],
    });
});

import { describe, expect, it } from "vitest";
import { readSheets } from ".";
import { importOf } from "./testing";

const monthly = (headings, rows) =>
    [headings, ...rows.map((row, at) => `2025-${String(at + 1).padStart(2, "0")},${row}`)].join("\n");
const amountsOf = async (file) => (await importOf(file)).bills.map(({ amountMinor }) => amountMinor);
const RISING = Array.from({ length: 12 }, (_, at) => 5000 + at * 210);

describe("an untidy sheet", () => {
    it("keeps its headings above months that were never filled in", async () => {
        const { bills } = await importOf(monthly("Month,kWh,Cost", [...Array(8).fill(","), "310,62.40"]));
        expect(bills).toMatchObject([{ periodEnd: "2025-09-30", amountMinor: 6240, statedUse: 310_000 }]);
    });

    it("does not take a meter's log for amounts", async () => {
        expect(await importOf(monthly("Month,Gas", RISING))).toMatchObject({ lack: "noAmounts" });
        expect(await amountsOf(monthly("Month,Gas cost", RISING))).toHaveLength(12);
        expect(await amountsOf(monthly("Month,Gas", RISING.slice(0, 7)))).toHaveLength(7);
    });

    it("does not take a daily rate for the use", async () => {
        const { bills } = await importOf(monthly("Month,kWh/d,kWh,Cost", ["10,310,62.40"]));
        expect(bills).toMatchObject([{ statedUse: 310_000 }]);
    });

    it("dates a bill by its due date if it has no other", async () => {
        const { bills } = await importOf("Due date,Water\n2025-03-14,20.00");
        expect(bills).toMatchObject([{ periodEnd: "2025-03-14", dueDate: "2025-03-14" }]);
    });

    it("reads a date whose parts have a zero fraction", async () => {
        const { bills } = await importOf("year,month,day,days,gas\n2025.0,3.0,14.0,10.0,20.5");
        expect(bills).toMatchObject([{ periodStart: "2025-03-05", periodEnd: "2025-03-14", amountMinor: 2050 }]);
    });

    it("reads scientific notation", async () => {
        expect(await amountsOf(monthly("Month,Gas", ["1.25E+03", '"6,24e+01"']))).toEqual([125_000, 6240]);
    });

    it("does not read a formula's error as zero", async () => {
        const { bills } = await importOf(monthly("Month,Previous,Current,Gas", ["#DIV/0!,900,5", "900,950,6"]));
        expect(bills).toMatchObject([{ readings: null }, { readings: { previous: 900_000, current: 950_000 } }]);
    });

    it("takes the use that the meter counts, wherever it stands", async () => {
        const { bills } = await importOf(monthly("Month,Therms,CCF,Reading,Cost", ["52,50,150,9", "83,80,230,9"]));
        expect(bills[1].readings).toMatchObject({ previous: 150_000, current: 230_000 });
    });

    it("tells a payer called Max from a row of maximums", async () => {
        expect(await amountsOf("Date,Who,Gas\n2025-03-14,Max,20.00\n,Max,20.00")).toEqual([2000]);
    });

    it("cuts a huge cell before anything works on it", async () => {
        const { sheets } = await readSheets(new TextEncoder().encode(`Date,${"a".repeat(1_000_000)}`));
        expect(sheets[0].rows[0].cells[1]).toHaveLength(1000);
    });
});

import { describe, expect, it } from "vitest";
import {
    applyToMonths,
    groupByMonth,
    indexHistory,
    queryHistory,
    totalsOf,
    transferIdOf,
    transferIn,
    withMonthHeadings,
} from "..";
import { ana, ben, billIn, chi, ELECTRICITY, idOf, WATER } from "../testing";

const inTransfer = (amountMinor) => ({ amountMinor, paidOn: "2025-03-05", transferId: idOf(8) });
const power = billIn("2025-01", {
    amountMinor: 24_090,
    note: "Máy lạnh",
    dueDate: "2025-02-10",
    paid: [inTransfer(8030), { amountMinor: 1000, note: "cash" }],
});
const water = billIn("2025-02", {
    categoryId: WATER,
    amountMinor: 125_000,
    between: [ana],
    paid: [inTransfer(125_000)],
});
const march = billIn("2025-03", { amountMinor: 600, between: [ben, chi], dueDate: "2025-04-20" });
const index = indexHistory([power, water, march]);
const context = {
    today: "2025-04-01",
    currencyDecimals: 2,
    members: [ana, ben, chi],
    subjects: [{ id: ELECTRICITY, name: "Điện" }],
};

const query = (filter, rest = {}) => queryHistory(index, filter, { ...context, ...rest });
const found = (filter, rest?) => query(filter, rest).map((entry) => `${entry.kind} ${entry.amountMinor}`);

describe("history", () => {
    it("lists bills and payments newest first, a transfer as one row, under months with totals of their own", () => {
        expect(found({})).toEqual(["bill 600", "payment 133030", "bill 125000", "payment 1000", "bill 24090"]);
        const headings = withMonthHeadings(query({})).filter(({ kind }) => kind === "month");
        expect(headings.map(({ key, totals }) => [key, totals.billedMinor, totals.paymentsMinor])).toEqual([
            ["2025-03", 600, 133_030],
            ["2025-02", 125_000, 0],
            ["2025-01", 24_090, 1000],
        ]);
    });

    it.each([
        [{ kind: "payment" }, ["payment 133030", "payment 1000"]],
        [{ categoryId: WATER }, ["payment 125000", "bill 125000"]],
        [{ memberId: ben.id }, ["bill 300", "payment 1000", "bill 8030"]],
        [{ kind: "bill", status: "unpaid" }, ["bill 600"]],
        [{ kind: "bill", status: "partial" }, ["bill 24090"]],
        [{ kind: "bill", status: "open" }, ["bill 600", "bill 24090"]],
        [{ status: "paid" }, ["bill 125000"]],
        [{ kind: "payment", status: "paid" }, ["payment 125000"]],
        [{ status: "overdue" }, ["bill 24090"]],
        [{ status: "overdue", memberId: ana.id }, []],
        [{ from: "2025-02-28", to: "2025-03-05" }, ["payment 133030", "bill 125000"]],
        [{ kind: "bill", order: "oldest" }, ["bill 24090", "bill 125000", "bill 600"]],
        [{ kind: "bill", order: "largest" }, ["bill 125000", "bill 24090", "bill 600"]],
        [{ kind: "bill", order: "smallest" }, ["bill 600", "bill 24090", "bill 125000"]],
    ])("filters by %j", (filter, rows) => {
        expect(found(filter)).toEqual(rows);
    });

    it("leads to the whole of a transfer that a filter narrows, or whose parts lie on two days", () => {
        const [narrowed] = query({ categoryId: WATER });
        expect([narrowed.parts.length, transferIdOf(narrowed)]).toEqual([1, idOf(8)]);
        const moved = billIn("2025-02", { paid: [{ ...inTransfer(100), paidOn: "2025-03-06" }] });
        const [latest] = indexHistory([power, moved]).payments;
        expect(latest.parts).toHaveLength(1);
        expect(transferIn({ bills: [power, moved], credits: [] }, transferIdOf(latest)).amountMinor).toBe(8130);
    });

    it("gives a chosen member's own totals", () => {
        expect(totalsOf(query({ memberId: ben.id }))).toEqual({
            billCount: 2,
            billedMinor: 8330,
            paidMinor: 1000,
            dueMinor: 7330,
            paymentCount: 1,
            paymentsMinor: 1000,
            otherMinor: { own: 0, credit: 0, setOff: 0, paidBack: 0 },
        });
    });

    it.each([
        ...["dien", "ĐIỆN", "Điện".normalize("NFD"), "chi"].map((text) => [text, ["bill 600", "bill 24090"]]),
        ...["240.90", "240,90", "$240.90", "240,90 $", "240.9", "240.", "24", "may LANH", "dien 240"].map((text) => [
            text,
            ["bill 24090"],
        ]),
        ...["1,250.00", "1.250,00", "1250", "1,250"].map((text) => [text, ["bill 125000"]]),
        ...["240.91", "40.90", "zzz", ".*", "dien 1250"].map((text) => [text, []]),
    ])("searches bills for %s", (text, rows) => {
        expect(found({ kind: "bill", text })).toEqual(rows);
    });

    it("searches payments by note, payer, total and part, and amounts in a currency without decimals", () => {
        expect(["CASH", "ben"].flatMap((text) => found({ kind: "payment", text }))).toEqual([
            "payment 1000",
            "payment 1000",
        ]);
        expect(["1330.30", "80.30"].flatMap((text) => found({ text }))).toEqual(["payment 133030", "payment 133030"]);
        for (const text of ["125.000", "125.0", "125000đ"]) {
            expect(found({ kind: "bill", text }, { currencyDecimals: 0 })).toEqual(["bill 125000"]);
        }
    });

    it("rebuilds only the months that a write touches", () => {
        const months = groupByMonth([power, water, march]);
        const moved = { ...power, periodEnd: "2025-02-01" };
        const after = applyToMonths(months, [moved], new Set([power.id]));
        expect(after).toEqual(groupByMonth([moved, water, march]));
        expect(after[0]).toBe(months[0]);
    });
});

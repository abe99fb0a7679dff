import { billUse, dayCount, dayField, shiftDay } from "@splitter/ledger";
import { ELECTRICITY, WATER } from "@splitter/ledger/testing";
import * as fc from "fast-check";
import Papa from "papaparse";
import { expect, it } from "vitest";
import { importOf, workbookOf } from "./testing";

const { unparse } = Papa;
const NAMES = { [ELECTRICITY]: ["Electricity", "Tiền điện", "Strom"], [WATER]: ["Water", "Tiền nước", "Wasser"] };
const WORDS = {
    start: ["From", "Từ ngày", "Von"],
    end: ["End date", "Đến ngày", "Bis"],
    days: ["Days", "Số ngày", "Tage"],
    kind: ["Service", "Loại", "Art"],
    amount: ["Cost", "Số tiền", "Betrag"],
    use: ["kWh", "Tiêu thụ (kWh)", "Verbrauch kWh"],
    total: ["Total", "Tổng cộng", "Summe"],
};
const inRegion = (region, options) => (day) =>
    new Date(day).toLocaleDateString(region, { timeZone: "UTC", ...options });
const DATES = [
    (day) => day,
    (day) => `${day} 00:00:00`,
    inRegion("en-US"),
    inRegion("en-US", { dateStyle: "short" }),
    inRegion("en-US", { dateStyle: "full" }),
    inRegion("en-GB"),
    inRegion("en-GB", { dateStyle: "medium" }),
    inRegion("de-DE"),
    inRegion("fr-FR", { dateStyle: "long" }),
    inRegion("es-ES", { dateStyle: "long" }),
];

const history = fc
    .array(
        fc.record({
            days: fc.integer({ min: 25, max: 35 }),
            use: fc.nat(5000),
            amounts: fc.tuple(fc.integer({ min: 1, max: 500_000 }), fc.integer({ min: 1, max: 9000 })),
        }),
        { minLength: 2, maxLength: 14 }
    )
    .map((periods) => {
        let periodEnd = "2019-12-25";
        // Backwards from a day that tells the order.
        return periods.map(({ days, use, amounts }) => {
            const period = { periodStart: shiftDay(periodEnd, { days: 1 - days }), periodEnd };
            periodEnd = shiftDay(periodEnd, { days: -days });
            return [ELECTRICITY, WATER].map((categoryId, at) => ({
                ...period,
                categoryId,
                amountMinor: amounts[at],
                use: at ? null : use * 1000,
            }));
        });
    });
const shapes = fc.record({
    language: fc.nat(2),
    date: fc.constantFrom(...DATES),
    region: fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH"),
    signed: fc.boolean(),
    wide: fc.boolean(),
    byDays: fc.boolean(),
    reversed: fc.boolean(),
    titled: fc.boolean(),
    totalled: fc.boolean(),
    upper: fc.boolean(),
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
    encoding: fc.constantFrom("utf8", "utf16le", "xlsx"),
});

function fileOf(periods, shape) {
    const { language, encoding, region } = shape;
    const word = (key) => WORDS[key][language];
    const date = encoding === "xlsx" ? (day) => new Date(day) : shape.date;
    const number = (value, options) => (encoding === "xlsx" ? value : value.toLocaleString(region, options));
    const money = ({ amountMinor }) =>
        number(amountMinor / 100, {
            minimumFractionDigits: 2,
            ...(shape.signed && { style: "currency", currency: "USD" }),
        });
    const use = (bill) => (bill.use === null ? "" : number(bill.use / 1000));
    const when = (bill) => [shape.byDays ? dayCount(bill) : date(bill.periodStart), date(bill.periodEnd)];
    const name = ({ categoryId }) => NAMES[categoryId][language];
    const headings = [
        word(shape.byDays ? "days" : "start"),
        word("end"),
        word("use"),
        ...(shape.wide ? periods[0].map(name) : [word("kind"), word("amount")]),
    ];
    const body = shape.wide
        ? periods.map((bills) => [...when(bills[0]), use(bills[0]), ...bills.map(money)])
        : periods.flat().map((bill) => [...when(bill), use(bill), name(bill), money(bill)]);
    const rows = [
        ...(shape.titled ? [["Our bills"], ["Account", 4711], [""]] : []),
        shape.upper ? headings.map((heading) => heading.toUpperCase()) : headings,
        ...(shape.reversed ? body.toReversed() : body),
        ...(shape.totalled ? [[""], [word("total"), "", "", "", money({ amountMinor: 123_456 })]] : []),
    ];
    return encoding === "xlsx" ? workbookOf({ Sheet1: rows }) : Buffer.from(`\ufeff${unparse(rows, shape)}`, encoding);
}

const keysOf = (bills) =>
    bills
        .map((bill) =>
            [
                bill.categoryId,
                bill.periodStart,
                bill.periodEnd,
                bill.amountMinor,
                "use" in bill ? bill.use : billUse(bill),
            ].join()
        )
        .sort();

it("reads a history back from any shape that it is written in", async () => {
    await fc.assert(
        fc.asyncProperty(history, shapes, async (periods, shape) => {
            const found = await importOf(await fileOf(periods, shape));
            expect(keysOf(found.bills)).toEqual(keysOf(periods.flat()));
            expect(found.doubts).toEqual({});
        }),
        { seed: 17, numRuns: 200, endOnFailure: true }
    );
});

it("gives sound bills or a refusal for a file with damaged bytes", async () => {
    const damage = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n-./09')))), {
        minLength: 1,
        maxLength: 12,
    });
    await fc.assert(
        fc.asyncProperty(history, shapes, damage, async (periods, shape, changes) => {
            const file = await fileOf(periods, shape);
            for (const [at, byte] of changes) file[at % file.length] = byte;
            const { bills = [] } = await importOf(file);
            const isSound = (bill) =>
                bill.amountMinor > 0 &&
                bill.periodStart <= bill.periodEnd &&
                [bill.periodStart, bill.periodEnd].every((day) => dayField.safeParse(day).success);
            expect(bills.filter((bill) => !isSound(bill))).toEqual([]);
        }),
        { seed: 18, numRuns: 300, endOnFailure: true }
    );
});

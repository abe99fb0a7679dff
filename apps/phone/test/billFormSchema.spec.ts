import { billInputSchema } from "@splitter/ledger";
import { ana, ben, flat, snapshotOf } from "@splitter/ledger/testing";
import { createLocale, translator } from "@splitter/locale";
import { billFormSchema } from "@/screens/billForm/schema";
import { initialValues } from "@/screens/billForm/initialValues";
import { readersFor } from "@/screens/billForm/values";

const locale = createLocale("en", { currencyCode: "USD", currencyDecimals: 2 }, translator.getFixedT("en"));
const readers = readersFor(locale, "kWh");
const { categories } = snapshotOf();
const blank = initialValues({ household: flat, members: [ana, ben], categories, bills: [] }, "2025-03-10", readers);
const parse = (texts) => billFormSchema(readers, locale).safeParse({ ...blank, amount: "90,5", ...texts });
const errorsOf = (texts) => parse(texts).error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
const row = (member, texts) => ({ memberId: member.id, included: true, percent: "", fixed: "", ...texts });

test("the typed texts become the ledger's input", () => {
    const { data } = parse({
        periodStart: "1 Feb 2025",
        periodEnd: "2025-02-28",
        replaced: true,
        oldPrevious: "9950",
        oldCurrent: "9990 kWh",
        previous: "0",
        current: "30,5",
        splitMethod: "percent",
        split: [row(ana, { percent: "100" }), row(ben, { percent: "0" })],
        note: " cash ",
    });
    expect(data).toEqual({
        statedUse: null,
        payerId: null,
        sparesCredit: false,
        working: null,
        categoryId: categories[0].id,
        amountMinor: 9050,
        periodStart: "2025-02-01",
        periodEnd: "2025-02-28",
        dueDate: null,
        readings: {
            previous: 0,
            current: 30_500,
            estimated: false,
            oldMeter: { previous: 9_950_000, current: 9_990_000 },
        },
        splitMethod: "percent",
        parts: [
            { memberId: ana.id, weight: 10_000 },
            { memberId: ben.id, weight: 0 },
        ],
        note: "cash",
    });
    expect(billInputSchema.parse(data)).toEqual(data);
});

test("rules across fields run while other fields cannot be read", () => {
    expect(
        errorsOf({
            amount: "",
            periodEnd: "1 Jan 2025",
            dueDate: "2025-02-30",
            previous: "500",
            current: "450",
            use: "x",
        })
    ).toEqual([
        "amount: This is required",
        "dueDate: There is no such date",
        "periodEnd: The end must be on or after the start",
        "use: Enter a number, using digits only",
        "current: Current reading must be at least the previous reading",
    ]);
});

test("a reading needs its partner, and a replaced meter needs all four", () => {
    expect(parse({}).data.readings).toBeNull();
    expect(errorsOf({ previous: "0" })).toEqual(["current: Enter both readings, or neither"]);
    expect(errorsOf({ current: "x" })).toEqual([
        "current: Enter a number, using digits only",
        "previous: Enter both readings, or neither",
    ]);
    expect(errorsOf({ replaced: true })).toHaveLength(4);
});

test("text in a field that is out of view blocks nothing", () => {
    const split = [row(ana, { percent: "half", fixed: "90.50" }), row(ben, { included: false, fixed: "lots" })];
    expect(parse({ splitMethod: "fixed", split, oldCurrent: "x" }).data.parts).toEqual([
        { memberId: ana.id, weight: 9050 },
    ]);
    expect(parse({ metered: false, current: "x" }).data.readings).toBeNull();
    expect(errorsOf({ splitMethod: "percent", split })).toEqual(["split.0.percent: Enter a number, using digits only"]);
});

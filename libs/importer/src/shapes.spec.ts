import { billUse, findById } from "@splitter/ledger";
import { billOf, directory, WATER } from "@splitter/ledger/testing";
import { describe, expect, it } from "vitest";
import { importOf, workbookOf } from "./testing";

const linesOf = ({ bills, categories }) =>
    bills.map((bill) => {
        const { name } = findById([...directory.categories, ...categories], bill.categoryId);
        const use = billUse(bill);
        return [name, bill.periodStart, bill.periodEnd, bill.amountMinor, use === null ? [] : use / 1000]
            .flat()
            .join(" ");
    });
const reasonsOf = ({ leftOut }) => leftOut.map(({ line, reason }) => `${line} ${reason}`);
const JANUARY = "2025-01-01 2025-01-31";
const FEBRUARY = "2025-02-01 2025-02-28";

describe("a sheet's shape", () => {
    it.each([
        [
            "titles, two dates and a unit column",
            "Account,4711\n\nType,From,To,Usage,Units,Cost\nGas service,12/14/24,1/15/25,88,therms,$91.20",
            ["Gas 2024-12-14 2025-01-15 9120 88"],
        ],
        [
            "an end and a day count",
            "Read on\tDays\tUse (kWh)\tCharges\n15 Feb 2025\t30\t210\t40",
            ["Electricity 2025-01-17 2025-02-15 4000 210"],
        ],
        [
            "a date in three columns",
            "YEAR,MONTH,DAY,KWH,M3,KWHPERDAY,WATERBILL,ELECBILL,TOTALBILL\n2025,1,31,310,9,10,20,60,80",
            [`Water ${JANUARY} 2000 9`, `Electricity ${JANUARY} 6000 310`],
        ],
        [
            "one date, and a bill missing",
            "Date,Water\n2025-01-20,1\n2025-02-18,2\n2025-04-20,3",
            ["Water 2024-12-21 2025-01-20 100", "Water 2025-01-21 2025-02-18 200", "Water 2025-03-21 2025-04-20 300"],
        ],
        ["a period in one cell", 'Period,Internet\n"Dec 5 – Jan 4, 2025",30', ["Internet 2024-12-05 2025-01-04 3000"]],
        [
            "net, tax and total",
            "Strom\nMonat;Netto;MwSt;Brutto\nMärz 2025;1.000,00;190,00;1.190,00",
            ["Electricity 2025-03-01 2025-03-31 119000"],
        ],
        ["French headings", "Mois;Eau TTC;Consommation eau\njanv. 2025;12,5;4", [`Water ${JANUARY} 1250 4`]],
        [
            "a year that is written once",
            "Year,Month,Water\n2025,Jan,1\n,Feb,2",
            [`Water ${JANUARY} 100`, `Water ${FEBRUARY} 200`],
        ],
        [
            "a column for each month",
            "Bills 2025\n,Jan,Feb,Mar,Total\nWater,1,2,,3\nRent,9,9,9,27",
            [`Water ${JANUARY} 100`, `Water ${FEBRUARY} 200`],
        ],
        [
            "a column for each year",
            "Water,2024,2025\nJanuary,,1\nFebruary,,2",
            [`Water ${JANUARY} 100`, `Water ${FEBRUARY} 200`],
        ],
        [
            "utilities above their columns",
            ",Electricity,,Water,\nMonth,Usage,Cost,Usage,Cost\n2025-01,300,60,9,20",
            [`Electricity ${JANUARY} 6000 300`, `Water ${JANUARY} 2000 9`],
        ],
        [
            "no headings",
            "2025-01-31,Water,7,20.50\n2025-02-28,Water,8,21.50",
            [`Water ${JANUARY} 2050`, `Water ${FEBRUARY} 2150`],
        ],
        [
            "a bank's minus signs and a formula's tail",
            "Month,Water\n1/2025,-57.3499999999999\n2/2025,($2.00)",
            [`Water ${JANUARY} 5735`, `Water ${FEBRUARY} 200`],
        ],
        [
            "use in another unit than the category's",
            "Month,Water cost,Gallons\n2025-01,20,900",
            [`Water (gal) ${JANUARY} 2000 900`],
        ],
    ])("is read from %s", async (_, file, lines) => {
        expect(linesOf(await importOf(file))).toEqual(lines);
    });

    it("gives readings to the utility beside them, and keeps a note as text", async () => {
        const found = await importOf(
            'Tháng,Số cũ,Số mới,Tiền nước,Tiền mạng,Ghi chú\nT1/2025,10,17,70.000 đ,220k,"=A1 <i>"',
            { currency: "VND" }
        );
        expect(linesOf(found)).toEqual([`Water ${JANUARY} 70000 7`, `Internet ${JANUARY} 220000`]);
        expect(found.bills[0].note).toBe("=A1 <i>");
    });

    it("continues from the reading before, but never across a missing bill", async () => {
        const { bills } = await importOf(
            "Month,Reading,Read type,Cost\n2025-04,190,Actual,1\n2025-02,130,Estimated,1\n2025-01,100,Actual,1"
        );
        expect(bills.map(({ readings }) => readings)).toEqual([
            null,
            { previous: 100_000, current: 130_000, estimated: true, oldMeter: null },
            null,
        ]);
    });

    it("takes steadily rising figures for amounts where another column holds the readings", async () => {
        const rows = Array.from({ length: 12 }, (_, at) => `${at + 1}/2024,${at * 300},${90 + at}`);
        expect((await importOf(["Month,Reading,Electricity", ...rows].join("\n"))).bills).toHaveLength(12);
    });

    it("is the same in a workbook", async () => {
        const file = await workbookOf({
            Water: [
                ["Date", "Use", "Amount"],
                [new Date("2025-01-01"), 1.234, 20.5],
            ],
        });
        expect(linesOf(await importOf(file))).toEqual([`Water ${JANUARY} 2050 1.234`]);
    });
});

describe("what is left out", () => {
    it("is listed with its line and reason", async () => {
        const rows = [
            "2025-01-31,Water,5,USD",
            "2025-02-30,Water,5,USD",
            "2025-03-31,Water,,USD",
            "2025-04-30,Water,0,USD",
            "2025-05-31,Water,-5,USD",
            "2025-06-30,Water,5,EUR",
            "2025-07-31,Payment,5,USD",
            "2025-08-31,Groceries,5,USD",
            "2025-09-30,Water,soon,USD",
            "2025-10-31,Water,1000001,USD",
            ",Total,30,",
            "Thank you",
        ];
        const found = await importOf(["Date,Category,Cost,Currency", "", ...rows].join("\n"));
        expect(reasonsOf(found).join()).toBe(
            "4 badDate,5 noAmount,6 zero,7 refund,8 otherCurrency,9 payment,10 notChosen,11 badAmount,12 tooLarge,13 total,14 notABill"
        );
    });

    it("includes a use that cannot be read, but not its bill", async () => {
        const found = await importOf("Month,Use,Water\n2025-01,7,1\n2025-02,#REF!,2\n2025-03,,3");
        expect([found.bills.length, found.unreadMeters]).toEqual([3, [3]]);
    });

    it("includes bills already there, even with a corrected amount, but not a second one of that day", async () => {
        const stored = [
            billOf({ categoryId: WATER, amountMinor: 100 }),
            billOf({ categoryId: WATER, periodStart: "2025-02-01", periodEnd: "2025-02-28" }),
        ];
        const found = await importOf("Month,Water\n2025-01,1\n2025-01,1\n2025-02,2\n2025-03,3", { stored });
        expect(found.bills.map(({ line }) => line)).toEqual([3, 5]);
    });

    it.each([
        ["Start,kWh\n2025-01-01 00:30,0.4", "noAmounts"],
        ["Name,Cost\nWater,4", "noDates"],
    ])("is everything for %j", async (file, lack) => {
        expect((await importOf(file)).lack).toBe(lack);
    });
});

describe("a way of writing", () => {
    it("is asked for only when no cell of the sheet settles it", async () => {
        const file = "Date;Use;Water\n03/04/2025;1.250;4";
        expect((await importOf(file)).doubts).toEqual({ dateOrder: "03/04/2025", decimalMark: "1.250" });
        expect(linesOf(await importOf(file, { dateOrder: "monthFirst", decimalMark: "," }))).toEqual([
            "Water 2025-02-05 2025-03-04 400 1250",
        ]);
        const settled = await importOf(`${file}\n13/05/2025;2;4.5`);
        expect([settled.doubts, linesOf(settled)[0]]).toEqual([{}, "Water 2025-03-04 2025-04-03 400 1.25"]);
    });

    it("of dates is settled by day counts that fit only one order", async () => {
        const found = await importOf("End,Days,Water\n3/9/2025,29,2\n2/8/2025,30,1");
        expect([found.doubts, linesOf(found)[1]]).toEqual([{}, "Water 2025-02-09 2025-03-09 200"]);
    });

    it("in full-width signs reads as in plain ones", async () => {
        const found = await importOf("Month;Water\n2025-01;２，８０１．４\n2025-02;＄１．５\n2025-03;－３");
        expect(linesOf(found)).toEqual([`Water ${JANUARY} 280140`, `Water ${FEBRUARY} 150`]);
    });

    it("in an old Windows encoding gives its figures, and names a word that lost letters", async () => {
        const pounds = await importOf(Buffer.from("Month,Water\n2025-01,£20.50", "latin1"), { currency: "GBP" });
        expect([linesOf(pounds), pounds.damagedWord]).toEqual([[`Water ${JANUARY} 2050`], undefined]);
        const german = await importOf(Buffer.from("Monat;Zählerstand;Wasser\n01.2025;10;1\n02.2025;17;2", "latin1"));
        expect([linesOf(german)[1], german.damagedWord]).toEqual([`Water ${FEBRUARY} 200 7`, "Z\ufffdhlerstand"]);
    });
});

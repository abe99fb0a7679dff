import { expect, it } from "vitest";
import { timelineOf } from "..";
import { billOf } from "../testing";

const at = (hour) => `2025-06-01T${hour}:00:00.000Z`;

function kindsAroundNoonEdit(...recordedTimes) {
    const paid = recordedTimes.map((recordedAt) => ({ paidOn: "2025-06-01", recordedAt }));
    const bill = billOf({ createdAt: at(10), paid });
    const edit = { id: "edit", at: at(12), steps: [{ billId: bill.id }] };
    return timelineOf(bill, [edit], (time) => time.slice(0, 10)).map(({ kind }) => kind);
}

it("lists a day's payments and edits as they were entered", () => {
    expect(kindsAroundNoonEdit(at(13), at(11))).toEqual(["added", "paid", "changed", "paid"]);
});

it.each([null, at("09")])("puts a payment entered at %s straight after the bill", (recordedAt) => {
    expect(kindsAroundNoonEdit(recordedAt)).toEqual(["added", "paid", "changed"]);
});

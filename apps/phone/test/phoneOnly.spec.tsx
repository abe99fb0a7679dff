import { billIn, readingsOf, snapshotOf, WATER } from "@splitter/ledger/testing";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, FlatList, Platform, StyleSheet } from "react-native";
import { phone } from "./fakes/phone";
import { control, fill, find, launch, save, settle, tap } from "./keeper";

// What a browser would not show.

const water = billIn("2025-01", { categoryId: WATER, dueDate: "2025-03-20" });
const records = snapshotOf([billIn("2025-02", { readings: readingsOf(1, 2) }), water]);
const overlays = () =>
    screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.role === "dialog").map(
        ({ props }) => props["aria-label"]
    );

let backHandlers;
beforeEach(async () => {
    backHandlers = new Set();
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
        backHandlers.add(handler);
        return { remove: () => backHandlers.delete(handler) };
    });
    await launch(records);
});

/** Android asks the handler that was added last first. iOS has only the button with this label. */
async function back(label) {
    if (Platform.OS === "ios") return tap(label);
    act(() => void [...backHandlers].reverse().some((handler) => handler()));
    return settle();
}

test("Back closes each sheet, dialog and Search, one at a time", async () => {
    async function expectClosedBy(label, ...openers) {
        const before = overlays();
        for (const opener of openers) await tap(opener);
        expect(overlays()).toHaveLength(before.length + 1);
        await back(label);
        expect(overlays()).toEqual(before);
    }
    await tap("Settings");
    await expectClosedBy("Cancel", /^Currency/);
    await expectClosedBy("Cancel", /^Decimal places/);
    await back("Back");
    await tap("History");
    await expectClosedBy("Cancel", "Dates");
    await tap("Search");
    await back("Close search");
    await control("Entries", "tab");
    await back("Back");
    await tap(/Flat 3B/);
    await tap("Members", "tab");
    await expectClosedBy("Close", "Settle for Ana");
    await tap("Bills", "tab");
    await tap("Electricity");
    await expectClosedBy("Cancel", "Delete bill");
    await tap(/^Ana/);
    await expectClosedBy("Cancel", "Pick Date from a calendar");
    await back("Close");
    expect(overlays()).toEqual([]);
});

test("Back leaves the bill that a reminder opened, and not the sheet and calendar hidden under it", async () => {
    await tap(/Flat 3B/);
    await tap("Electricity");
    await tap(/^Ana/);
    await tap("Pick Date from a calendar");
    const ancestors = (node) => (node ? [node.type, ...ancestors(node.parent)] : []);
    expect(ancestors(screen.UNSAFE_getByType(FlatList))).not.toContain("RCTScrollView");
    act(() =>
        phone.tapListeners.forEach((listener) => listener({ notification: { request: { identifier: water.id } } }))
    );
    await find("Due in 10 days");
    await back("Back");
    expect(screen.queryByText("Due in 10 days")).toBeNull();
    expect(overlays()).toEqual(["Payment from Ana", "Date"]);
    await back("Cancel");
    expect(overlays()).toEqual(["Payment from Ana"]);
});

test("VoiceOver is told of a form's errors", async () => {
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
    await tap(/Flat 3B/);
    await tap("Add bill");
    await fill({ "Current reading": "3" });
    await save();
    expect(announce.mock.calls.map(([text]) => text)).toEqual(
        Platform.OS === "ios" ? ["Amount: This is required"] : []
    );
});

const hostChildren = (node) =>
    node.children.flatMap((child) =>
        typeof child === "string" ? [] : typeof child.type === "string" ? child : hostChildren(child)
    );
const wordsIn = (node) =>
    typeof node === "string" ? node : node.props["aria-hidden"] ? "" : node.children.map(wordsIn).join("");
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

/** Yoga shrinks nothing unless it is told to, so words beside other things would push them off the screen. */
const rigidWords = () =>
    screen.UNSAFE_root.findAll((node) => node.type === "View" && styleOf(node).flexDirection === "row")
        .map(hostChildren)
        .flatMap((children) => (children.length > 1 ? children : []))
        .filter((child) => !["flex", "flexShrink", "maxWidth", "width"].some((key) => styleOf(child)[key]))
        .map(wordsIn)
        .filter(Boolean);

test("words and figures in a row can shrink", async () => {
    await tap(/Flat 3B/);
    await tap("Stats", "tab");
    await tap("Members", "tab");
    await tap("Ana");
    await tap("Electricity");
    await find("Timeline");
    expect(rigidWords()).toEqual([]);
});

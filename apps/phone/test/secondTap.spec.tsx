import { defaultSettings } from "@splitter/ledger";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Button, IconAction } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { TapGuard } from "@/device/TapGuard";
import { Presentation } from "@/shell/Presentation";

let pressed = [];
let timestamp = 0;
const note = (name) => () => pressed.push(name);
const press = (name) => fireEvent.press(screen.getByRole(/button|checkbox/, { name }));
const shield = () => screen.queryByTestId("tap-shield", { includeHiddenElements: true });

/** Jest has no responder system, so this asks the root in the order that React Native does. */
function touch(target, { after = 0, pageY = 100 } = {}) {
    const root = screen.UNSAFE_getByType(TapGuard).children[0].props;
    const event = { nativeEvent: { target, pageX: 100, pageY, timestamp: (timestamp += after) } };
    if (!root.onStartShouldSetResponderCapture(event)) {
        if (target === "nothing") root.onStartShouldSetResponder(event);
        else press(target);
    }
    act(() => root.onTouchEnd(event));
}

beforeEach(() => {
    jest.useFakeTimers();
    pressed = [];
    timestamp += 10_000;
    render(
        <TapGuard>
            <Presentation {...defaultSettings({ currencyCode: "USD", currencyDecimals: 2 })}>
                <Button label="Save" onPress={note("Save")} />
                <Button label="Pay" onPress={note("Pay")} />
                <IconAction icon="chevron-right" label="Next" onPress={note("Next")} />
                <CheckRow label="Ana" checked onChange={note("Ana")} />
            </Presentation>
        </TapGuard>
    );
});
afterEach(() => jest.useRealTimers());

test.each([
    ["Save", "Pay", { after: 80 }, ["Save"]],
    ["Save", "Pay", { after: 400, pageY: 115 }, ["Save"]],
    ["Pay", "Pay", { after: 200 }, ["Pay"]],
    ["Next", "Pay", { after: 200 }, ["Next"]],
    ["Save", "Ana", { after: 200 }, ["Save"]],
    ["Save", "Pay", { after: 80, pageY: 148 }, ["Save", "Pay"]],
    ["Save", "Pay", { after: 600 }, ["Save", "Pay"]],
    ["Next", "Next", { after: 80 }, ["Next", "Next"]],
    ["Ana", "Ana", { after: 80 }, ["Ana", "Ana"]],
    ["nothing", "Pay", { after: 200 }, ["Pay"]],
])("touching %s, then %s at %j, presses %j", (first, second, how, expected) => {
    touch(first);
    touch(second, how);
    expect(pressed).toEqual(expected);
});

test("a second tap that is handled late is still dropped, and a screen reader's press is not", () => {
    touch("Save");
    act(() => jest.advanceTimersByTime(2000));
    touch("Pay", { after: 200 });
    press("Next");
    expect(pressed).toEqual(["Save", "Next"]);
});

test("native fields under the finger are covered for half a second", () => {
    touch("Save");
    expect(shield()).toHaveStyle({ left: 100, top: 100 });
    act(() => jest.advanceTimersByTime(500));
    expect(shield()).toBeNull();
});

import { defaultSettings } from "@splitter/ledger";
import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { ToastProvider, useToast } from "@/components/ui/Toast";
import { Presentation } from "@/shell/Presentation";

const wrapper = ({ children }) => (
    <Presentation {...defaultSettings({ currencyCode: "USD", currencyDecimals: 2 })}>
        <ToastProvider>{children}</ToastProvider>
    </Presentation>
);
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a new message gets its full time, even with the same words", async () => {
    const toast = renderHook(useToast, { wrapper }).result.current;
    act(() => toast.show({ text: "Saved" }));
    await wait(3);
    act(() => toast.show({ text: "Saved" }));
    await wait(3);
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    await wait(2);
    expect(screen.queryByText("Saved")).toBeNull();
});

test("an action outlasts a plain message, and what it shows stays", async () => {
    const toast = renderHook(useToast, { wrapper }).result.current;
    act(() => toast.show({ text: "Deleted", action: { label: "Undo", run: () => toast.show({ text: "Undone" }) } }));
    await wait(9);
    fireEvent.press(screen.getByRole("button", { name: "Undo" }));
    await wait(2);
    expect(screen.getByText("Undone")).toBeOnTheScreen();
    expect(screen.queryByText("Deleted")).toBeNull();
});

import { AppState } from "react-native";
import { pauseForScreen } from "@/device/foreground";

// Timers stand still here unless a test moves them on, as they do while an Android app is in the background.

const listeners = new Set();

function becomes(state) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
}

async function hasEnded(pause) {
    let ended = false;
    void pause.then(() => (ended = true));
    await Promise.resolve();
    return ended;
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
    jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    becomes("active");
});
afterEach(() => jest.useRealTimers());

test.each([
    ["the screen has had its turn", () => jest.advanceTimersByTime(0)],
    ["the keeper leaves the app", () => becomes("background")],
])("a pause in long work ends when %s", async (_, happen) => {
    const pause = pauseForScreen();
    expect(await hasEnded(pause)).toBe(false);
    happen();
    expect([await hasEnded(pause), listeners.size, jest.getTimerCount()]).toEqual([true, 0, 0]);
});

test("long work makes no pause in the background", async () => {
    becomes("background");
    expect(await hasEnded(pauseForScreen())).toBe(true);
});

import { NavigationBar } from "expo-navigation-bar";
import { Platform } from "react-native";
import { control, eventually, launch, relaunch, tap } from "./keeper";

// iOS has no such bar, and the library warns if it is asked.
const onAndroid = (style) => Platform.select({ android: style });
const buttons = () => NavigationBar.setStyle.mock.lastCall?.[0];

test("Android's navigation buttons stand out against the chosen theme, also after a restart", async () => {
    await launch();
    await tap("Settings");
    await eventually(() => expect(buttons()).toBe(onAndroid("dark")));
    await tap(/^Appearance/);
    await tap("Dark", "radio");
    await eventually(() => expect(buttons()).toBe(onAndroid("light")));

    NavigationBar.setStyle.mockClear();
    await relaunch();
    await control("Settings");
    await eventually(() => expect(buttons()).toBe(onAndroid("light")));
});

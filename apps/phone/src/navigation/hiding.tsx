import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

// On a phone the navigators hide a screen and keep its place by themselves.
export { Fragment as UnseenWhenHidden } from "react";
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

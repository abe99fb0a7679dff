import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/layout";

// In a browser the stack takes a covered screen out of the layout, and a list then measures every row as empty and
// loses its place. Under a see-through screen the others stay laid out, and are only made unseen.

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, presentation: "transparentModal" };

export function UnseenWhenHidden({ children }: PropsWithChildren): ReactElement {
    return <View style={[layout.fill, !useIsFocused() && styles.unseen]}>{children}</View>;
}

const styles = StyleSheet.create({ unseen: { visibility: "hidden" } as object });

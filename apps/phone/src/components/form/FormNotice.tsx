import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@/components/ui/Notice";

/** A caution between a form's fields. */
export function FormNotice(props: { text: string; action?: ReactNode }): ReactElement {
    return (
        <View style={{ marginBottom: 16 }}>
            <Notice kind="caution" {...props} />
        </View>
    );
}

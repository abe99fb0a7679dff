import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "@/device/keyboard";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { GUTTER } from "@/theme";
import { Screen } from "@/components/ui/Screen";
import { EnterContext } from "./enterKey";
import { SaveFailure } from "./SaveFailure";
import type { Saving } from "./useSaving";

/** Leaves room for the line and the operator keys under a field. */
const ABOVE_KEYBOARD = 128;

export function FormPage({ children }: PropsWithChildren): ReactElement {
    return (
        <KeyboardAwareScrollView
            bottomOffset={ABOVE_KEYBOARD}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.page}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}

export function FormHeading({ title }: { title: string }): ReactElement {
    return (
        <Text role="heading" aria-level={2} variant="label" tone="accent" style={styles.heading}>
            {title}
        </Text>
    );
}

interface Props {
    title: string;
    saving: Saving;
    /** In the bar, before Save. */
    actions?: ReactNode;
}

export function FormScreen({ title, saving, actions, children }: PropsWithChildren<Props>): ReactElement {
    const { t } = useLocale();
    const bar = (
        <>
            {actions}
            <Button label={t("common.save")} onPress={saving.submit} />
        </>
    );
    return (
        <Screen title={title} actions={bar}>
            <SaveFailure saving={saving} />
            <EnterContext value={saving.submit}>
                <FormPage>{children}</FormPage>
            </EnterContext>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { padding: GUTTER, paddingBottom: 64 },
    heading: { marginTop: 4, marginBottom: 8 },
});

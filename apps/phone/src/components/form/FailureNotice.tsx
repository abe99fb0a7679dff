import type { StorageFailure } from "@splitter/ledger";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

/** The error's own words, on request. A full device or a damaged file needs none. */
export function FailureDetail({ failure }: { failure: StorageFailure }): ReactElement | null {
    const { t } = useLocale();
    const [shown, setShown] = useState(false);
    if (failure.cause !== "unexpected") return null;
    return (
        <>
            <Button label={t(shown ? "failure.hideDetail" : "failure.showDetail")} onPress={() => setShown(!shown)} />
            {shown && (
                <Text selectable variant="detail" style={styles.detail}>
                    {failure.detail}
                </Text>
            )}
        </>
    );
}

interface Props {
    /** What could not be done. */
    text: string;
    failure: StorageFailure;
    onRetry?: () => void;
    onRestore?: () => void;
}

export function FailureNotice({ text, failure, onRetry, onRestore }: Props): ReactElement {
    const { t } = useLocale();
    const restore = failure.cause === "damaged" && onRestore;
    const actions = (restore || onRetry || failure.cause === "unexpected") && (
        <View style={styles.actions}>
            {onRetry && <Button label={t("common.retry")} onPress={onRetry} />}
            {restore && <Button label={t("failure.goToRestore")} onPress={restore} />}
            <FailureDetail failure={failure} />
        </View>
    );
    return <Notice kind="error" text={text} cause={t(`failure.${failure.cause}`)} action={actions} />;
}

const styles = StyleSheet.create({
    actions: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
    detail: { width: "100%", paddingHorizontal: 12, paddingBottom: 12 },
});

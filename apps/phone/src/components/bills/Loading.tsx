import { useNavigation } from "@react-navigation/native";
import {
    beginHistories,
    loadHistories,
    nextTask,
    selectHistoryIsBegun,
    loadBill,
    selectBill,
    selectHistoryIsRead,
    selectHouseholdIds,
    type Thunk,
} from "@splitter/state";
import type { Bill, StorageFailure } from "@splitter/ledger";
import { failureOf } from "@splitter/storage";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { FailureDetail } from "@/components/form/FailureNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollPage } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { nextPaint } from "@/device/nextPaint";
import { useLocale } from "@/hooks/locale";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { useOpenRestore } from "@/hooks/useOpenRestore";
import { useColors } from "@/theme";
import { Screen } from "@/components/ui/Screen";

export function NotFound(): ReactElement {
    const { t } = useLocale();
    const navigation = useNavigation();
    return (
        <Screen title={t("common.appName")}>
            <EmptyState icon="file-question-outline" title={t("common.notFound")}>
                <Button
                    look="tonal"
                    label={t("common.home")}
                    onPress={() => navigation.navigate("Home", undefined, { pop: true })}
                />
            </EmptyState>
        </Screen>
    );
}

/** Runs the read while it is mounted, and says why if it fails. */
export function Reading<Result>({
    read,
    onDone,
    quietly,
}: {
    read: Thunk<Result>;
    onDone?: (result: Result) => void;
    quietly?: boolean;
}): ReactNode {
    const { t } = useLocale();
    const colors = useColors();
    const dispatch = useLedgerDispatch();
    const openRestore = useOpenRestore();
    const [failure, setFailure] = useState<StorageFailure>();
    useEffect(() => {
        if (!failure) dispatch(read).then(onDone, (error: unknown) => setFailure(failureOf(error)));
    }, [dispatch, read, onDone, failure]);
    if (!failure)
        return (
            !quietly && (
                <ActivityIndicator
                    size="large"
                    color={colors.primary}
                    aria-label={t("common.loading")}
                    style={styles.spinner}
                />
            )
        );
    return (
        <ScrollPage>
            <EmptyState icon="alert-circle-outline" title={t("common.readFailed")} text={t(`failure.${failure.cause}`)}>
                {failure.cause === "damaged" && (
                    <Button look="filled" label={t("failure.goToRestore")} onPress={openRestore} />
                )}
                <Button look="tonal" label={t("common.retry")} onPress={() => setFailure(undefined)} />
                <FailureDetail failure={failure} />
            </EmptyState>
        </ScrollPage>
    );
}

function StillReading(): ReactElement {
    const { t } = useLocale();
    return (
        <Text variant="caption" style={[styles.stillReading, { backgroundColor: useColors().secondaryContainer }]}>
            {t("common.readingOlder")}
        </Text>
    );
}

interface HistoryProps {
    householdId?: string;
    /** Its children can start with the latest months, while the rest is read behind them. */
    latestWillDo?: boolean;
    children?: ReactNode;
}

/** Shows its children once the household's history, or every household's, has been read. */
export function WithHistory({ householdId, latestWillDo, children }: HistoryProps): ReactNode {
    const isRead = useLedger((state) => selectHistoryIsRead(state, householdId));
    const isShown = useLedger((state) =>
        (latestWillDo ? selectHistoryIsBegun : selectHistoryIsRead)(state, householdId)
    );
    const ids = useLedger((state) => selectHouseholdIds(state, householdId));
    const read = useMemo(
        (): Thunk<void> => async (dispatch) => {
            await dispatch(beginHistories(ids));
            const drawn = latestWillDo ? nextPaint().then(nextPaint) : Promise.resolve();
            await dispatch(loadHistories(ids, () => drawn.then(nextTask)));
        },
        [ids, latestWillDo]
    );
    return (
        <>
            {isShown && children}
            {!isRead && <Reading read={read} quietly={isShown} />}
            {!isRead && isShown && <StillReading />}
        </>
    );
}

/** A whole screen about one bill, shown as soon as that bill is read. Its history is read behind it. */
export function WithBill({ billId, children }: { billId: string; children: (bill: Bill) => ReactNode }): ReactNode {
    const { t } = useLocale();
    const bill = useLedger((state) => selectBill(state, billId));
    const [soughtId, setSoughtId] = useState<string>();
    const reading = useMemo(() => ({ read: loadBill(billId), onDone: () => setSoughtId(billId) }), [billId]);
    if (bill)
        return (
            <WithHistory householdId={bill.householdId} latestWillDo>
                {children(bill)}
            </WithHistory>
        );
    if (soughtId === billId) return <NotFound />;
    return (
        <Screen title={t("bill.title")}>
            <Reading {...reading} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    spinner: { marginVertical: 64 },
    stillReading: {
        position: "absolute",
        bottom: 32,
        alignSelf: "center",
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 14,
        pointerEvents: "none",
    },
});

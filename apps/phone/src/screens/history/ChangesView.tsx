import { type Change, undoableIds } from "@splitter/ledger";
import { describeChange, joinFacts } from "@splitter/locale";
import { eraseDeleted, selectBills, selectChanges, undoChanges } from "@splitter/state";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { useColors } from "@/theme";
import { IconBadge } from "@/components/bills/Badges";
import { ChangeLines } from "@/components/bills/ChangeLines";
import { useOpenBill } from "@/hooks/useOpenBill";
import { useQuestions } from "@/components/ui/Questions";
import { useToast } from "@/components/ui/Toast";
import { useWrite } from "@/hooks/useWrite";

interface Item {
    key: string;
    change: Change;
    canUndo: boolean;
    billExists: boolean;
}

function ChangeRow({ item: { change, canUndo, billExists } }: { item: Item }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const colors = useColors();
    const dispatch = useLedgerDispatch();
    const names = useNames();
    const openBill = useOpenBill();
    const toast = useToast();
    const { ask, confirm } = useQuestions();
    const { run } = useWrite();
    const { title, subject, lines } = describeChange(change, locale);
    const isDeletion = change.detail.kind.endsWith("Deleted");

    async function undo(): Promise<void> {
        const outcome = await dispatch(undoChanges([change]));
        if (outcome.ok) toast.show({ text: t("common.undone") });
        else
            await ask({
                title: t("change.cannot"),
                text: names.refusal(outcome.refusal),
                answers: [],
                cancelLabel: t("common.close"),
            });
    }
    async function erase(): Promise<void> {
        if (await confirm(t("change.eraseQuestion"), t("change.erase"))) await run(eraseDeleted(change));
    }

    return (
        <View role="group" aria-label={joinFacts(title, subject)}>
            <Row
                leading={
                    <IconBadge
                        icon={isDeletion ? "delete-outline" : "pencil-outline"}
                        color={isDeletion ? colors.error : colors.primary}
                    />
                }
                title={title}
                detail={joinFacts(subject, locale.instant(change.at))}
                onPress={billExists ? () => openBill(change.billId) : undefined}
            >
                <ChangeLines change={change} lines={lines} />
            </Row>
            {canUndo && (
                <View style={[layout.wrap, { justifyContent: "flex-end", paddingRight: 4, marginTop: -8 }]}>
                    {isDeletion && <Button look="danger" label={t("change.erase")} onPress={erase} />}
                    <Button label={t(isDeletion ? "change.bringBack" : "change.revert")} onPress={undo} />
                </View>
            )}
            <Divider />
        </View>
    );
}

const renderItem = ({ item }: { item: Item }): ReactElement => <ChangeRow item={item} />;

export function ChangesView({ householdId }: { householdId: string | undefined }): ReactElement {
    const { t } = useLocale();
    const changes = useLedger((state) => selectChanges(state, householdId));
    const bills = useLedger((state) => selectBills(state, householdId));
    const items = useMemo(() => {
        const undoable = undoableIds(changes);
        const billIds = new Set(bills.map(({ id }) => id));
        return changes
            .map((change) => ({
                key: change.id,
                change,
                canUndo: undoable.has(change.id),
                billExists: billIds.has(change.billId),
            }))
            .reverse();
    }, [changes, bills]);
    const empty = <EmptyState icon="history" title={t("change.empty")} text={t("change.emptyText")} />;
    return <List data={items} renderItem={renderItem} ListEmptyComponent={empty} />;
}

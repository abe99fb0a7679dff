import { billIdOf, type Change, erasableSteps, isDeletion, undoableIds } from "@splitter/ledger";
import { describeChange, joinFacts } from "@splitter/locale";
import { eraseDeleted, selectBills, selectChanges, undoChange } from "@splitter/state";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { useAgreedDispatch } from "@/hooks/useAgreedDispatch";
import { dropOpenedCopies } from "@/device/scratchFiles";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useColors } from "@/theme";
import { IconBadge } from "@/components/bills/Badges";
import { ChangeLines } from "@/components/bills/ChangeLines";
import { useFailureToast } from "@/hooks/useFailureToast";
import { useOpenBill } from "@/hooks/useOpenBill";
import { useQuestions } from "@/components/ui/Questions";
import { useToast } from "@/components/ui/Toast";
import { useWrite } from "@/hooks/useWrite";

interface Item {
    key: string;
    change: Change;
    canUndo: boolean;
    /** The first of its bills that still exists. */
    billId: string | undefined;
}

function ChangeRow({ item: { change, canUndo, billId } }: { item: Item }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const colors = useColors();
    const dispatch = useAgreedDispatch();
    const names = useNames();
    const openBill = useOpenBill();
    const showFailure = useFailureToast();
    const toast = useToast();
    const { ask, confirm } = useQuestions();
    const { run } = useWrite();
    const { title, subject, lines } = describeChange(change, locale);
    const canErase = !change.undoneAt && erasableSteps(change).length > 0;
    const deleted = isDeletion(change);

    async function undo(): Promise<void> {
        const outcome = await dispatch(undoChange(change));
        if (!outcome) return;
        if (outcome.ok) toast.show({ text: t("common.undone") });
        else if (outcome.refusal.code === "storageFailed") showFailure(t("failure.notSaved"), outcome.refusal, undo);
        else
            await ask({
                title: t("change.cannot"),
                text: names.refusal(outcome.refusal),
                answers: [],
                cancelLabel: t("common.close"),
            });
    }
    async function erase(): Promise<void> {
        if (!(await confirm(t("change.eraseQuestion"), t("change.erase")))) return;
        await run(eraseDeleted(change));
        dropOpenedCopies();
    }

    return (
        <View role="group" aria-label={joinFacts(title, subject)}>
            <Row
                leading={
                    <IconBadge
                        icon={deleted ? "delete-outline" : "pencil-outline"}
                        color={deleted ? colors.error : colors.primary}
                    />
                }
                title={title}
                detail={joinFacts(names.household(change.householdId), subject, locale.instant(change.at))}
                onPress={billId ? () => openBill(billId) : undefined}
            >
                <ChangeLines change={change} lines={lines} />
            </Row>
            {(canUndo || canErase) && (
                <View style={[layout.wrap, { justifyContent: "flex-end", paddingRight: 4, marginTop: -8 }]}>
                    {canErase && <Button look="danger" label={t("change.erase")} onPress={erase} />}
                    {canUndo && <Button label={t(deleted ? "change.bringBack" : "change.revert")} onPress={undo} />}
                </View>
            )}
            <Divider />
        </View>
    );
}

const renderRow = (item: Item): ReactElement => <ChangeRow item={item} />;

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
                billId: change.steps.map(billIdOf).find((id) => id && billIds.has(id)),
            }))
            .reverse();
    }, [changes, bills]);
    const empty = <EmptyState icon="history" title={t("change.empty")} text={t("change.emptyText")} />;
    return <List rows={items} renderRow={renderRow} ListEmptyComponent={empty} />;
}

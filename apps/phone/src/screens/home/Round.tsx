import {
    refreshRound,
    selectBillsToEnter,
    selectDebts,
    selectDueSoon,
    selectHouseholds,
    selectMember,
    selectSeriesTails,
} from "@splitter/state";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { dueOnBill, type Parties } from "@splitter/ledger";
import { BillRow } from "@/components/bills/BillRow";
import { BillToEnterRow } from "@/components/bills/BillToEnterRow";
import { Reading } from "@/components/bills/Loading";
import { SettleSheet } from "@/components/payments/SettleSheet";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { DebtRow } from "./DebtRow";
import { DismissButton } from "./DismissButton";
import { FirstStepRow } from "./FirstStepRow";
import { FoldedSection } from "./FoldedSection";

const REFRESH_ROUND = refreshRound();

const Chores = memo(function Chores({ onSettle }: { onSettle: (parties: Parties) => void }): ReactElement {
    const { t } = useLocale();
    const today = useToday();
    const names = useNames();
    const households = useLedger(selectHouseholds);
    const tails = useLedger(selectSeriesTails);
    const toEnter = useLedger((state) => selectBillsToEnter(state, today));
    const debts = useLedger((state) => selectDebts(state, today));
    const dueSoon = useLedger((state) => selectDueSoon(state, today));

    const several = households.length > 1;
    const isUnread = tails.needsReading && tails.bills.length === 0;
    const unstarted = isUnread
        ? []
        : households.filter(({ id }) => !tails.bills.some((bill) => bill.householdId === id));
    const isDone = !isUnread && [unstarted, toEnter, debts, dueSoon].every((list) => list.length === 0);
    return (
        <>
            <FoldedSection
                title={t("home.getStarted")}
                items={unstarted}
                renderRow={(household) => <FirstStepRow key={household.id} household={household} />}
            />
            <FoldedSection
                title={t("home.toEnter")}
                items={toEnter}
                renderRow={(item) => (
                    <BillToEnterRow key={item.preceding.id} {...item} actions={<DismissButton {...item} />} />
                )}
            />
            <FoldedSection
                title={t("home.whoOwes")}
                items={debts}
                renderRow={(debt) => (
                    <DebtRow
                        key={`${debt.memberId}${debt.creditorId}`}
                        debt={debt}
                        namesHousehold={several}
                        onSettle={() => onSettle(debt)}
                    />
                )}
            />
            <FoldedSection
                title={t("home.dueSoon")}
                items={dueSoon}
                renderRow={(bill) => (
                    <BillRow
                        key={bill.id}
                        bill={bill}
                        amountMinor={bill.amountMinor}
                        dueMinor={dueOnBill(bill)}
                        householdName={several ? names.household(bill.householdId) : undefined}
                    />
                )}
            />
            {tails.needsReading && <Reading quietly read={REFRESH_ROUND} />}
            {isDone && (
                <View style={[layout.line, layout.block]}>
                    <Icon name="check-circle-outline" size={20} tone="paid" />
                    <Text tone="muted" style={layout.shrink}>
                        {t("home.allDone")}
                    </Text>
                </View>
            )}
        </>
    );
});

/** What needs doing, across all households. */
export function Round(): ReactElement {
    const [parties, setParties] = useState<Parties>();
    const settling = useLedger((state) => selectMember(state, parties?.memberId));
    return (
        <>
            <Chores onSettle={setParties} />
            {settling && (
                <SettleSheet member={settling} creditorId={parties?.creditorId} onClose={() => setParties(undefined)} />
            )}
        </>
    );
}

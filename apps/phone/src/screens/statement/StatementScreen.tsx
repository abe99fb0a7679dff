import {
    type DayRange,
    type Member,
    openSharesOf,
    type Statement,
    type StatementLine,
    statementOf,
    totalDue,
} from "@splitter/ledger";
import { describeBalance, joinFacts } from "@splitter/locale";
import { selectBills, selectHousehold, selectMember, selectUnpaidBills } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button, IconAction } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { Heading, layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { DateRangeChip } from "@/components/form/DateRange";
import { SettleSheet } from "@/components/payments/SettleSheet";
import { useStatementSharing } from "@/hooks/useStatementSharing";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { BalanceChart } from "./BalanceChart";
import { StatementLineRow } from "./StatementLineRow";
import { UnpaidShares } from "./UnpaidShares";

const renderItem = ({ item }: { item: StatementLine }): ReactElement => <StatementLineRow line={item} />;

interface OverviewProps {
    member: Member;
    statement: Statement;
    range: DayRange;
    onRangeChange: (range: DayRange) => void;
}

function Overview({ member, statement, range, onRangeChange }: OverviewProps): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const open = openSharesOf(
        useLedger((state) => selectUnpaidBills(state, member.householdId)),
        member.id
    );
    const [settling, setSettling] = useState(false);
    const ranged = Boolean(range.from ?? range.to);
    const about = joinFacts(member.archived && t("common.archived"), member.note);
    return (
        <>
            <View style={layout.block}>
                {about ? (
                    <Text tone="muted" numberOfLines={2}>
                        {about}
                    </Text>
                ) : null}
                <View style={layout.spread}>
                    <Figures
                        large
                        figures={[
                            {
                                label: t("common.stillDue"),
                                value: money(totalDue(open)),
                                tone: open.length > 0 ? "plain" : "paid",
                            },
                        ]}
                    />
                    {open.length > 0 && (
                        <Button look="filled" label={t("transfer.settle")} onPress={() => setSettling(true)} />
                    )}
                </View>
                <View style={layout.wrap}>
                    <DateRangeChip range={range} onChange={onRangeChange} />
                </View>
                <Figures
                    figures={[
                        ranged && {
                            label: t("statement.opening"),
                            value: describeBalance(statement.openingMinor, locale),
                        },
                        { label: t("statement.charged"), value: money(statement.chargedMinor) },
                        { label: t("common.paid"), value: money(statement.paidMinor) },
                        ranged && {
                            label: t("statement.closing"),
                            value: describeBalance(statement.closingMinor, locale),
                        },
                    ]}
                />
            </View>
            {open.length > 0 && <UnpaidShares member={member} open={open} />}
            <BalanceChart statement={statement} range={range} />
            <Divider />
            <Heading title={t("statement.lines")} />
            {statement.lines.length === 0 && (
                <Text tone="muted" style={layout.inset}>
                    {t("statement.empty")}
                </Text>
            )}
            {settling && <SettleSheet member={member} onClose={() => setSettling(false)} />}
        </>
    );
}

export function StatementScreen({ route, navigation }: ScreenProps<"Statement">): ReactElement {
    const { t } = useLocale();
    const sharing = useStatementSharing();
    const { memberId } = route.params;
    const member = useLedger((state) => selectMember(state, memberId));
    const household = useLedger((state) => selectHousehold(state, member?.householdId));
    const bills = useLedger((state) => selectBills(state, household?.id));
    const [range, setRange] = useState<DayRange>({});
    const statement = useMemo(() => statementOf(bills, memberId, range), [bills, memberId, range]);
    const newestFirst = useMemo(() => [...statement.lines].reverse(), [statement]);
    if (!member || !household) return <NotFound />;

    const actions = (
        <>
            <IconAction
                icon="file-send-outline"
                label={t("statement.send")}
                disabled={sharing.busy}
                onPress={() => sharing.send(member, range)}
            />
            <IconAction
                icon="pencil-outline"
                label={t("member.edit")}
                onPress={() => navigation.navigate("MemberForm", { householdId: household.id, memberId })}
            />
        </>
    );
    return (
        <Screen title={member.name} subtitle={joinFacts(t("statement.title"), household.name)} actions={actions}>
            <WithHistory householdId={household.id}>
                <List
                    data={newestFirst}
                    renderItem={renderItem}
                    ListHeaderComponent={
                        <Overview member={member} statement={statement} range={range} onRangeChange={setRange} />
                    }
                />
            </WithHistory>
        </Screen>
    );
}

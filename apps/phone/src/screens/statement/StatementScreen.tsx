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
import { selectBooks, selectDebts, selectHousehold, selectMember, selectUnpaidBills } from "@splitter/state";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button, IconAction } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { Heading, layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { DateRangeChip } from "@/components/form/DateRange";
import { Standing } from "@/components/payments/Standing";
import { useEntryOpening } from "@/components/payments/useEntryOpening";
import { SettleSheet } from "@/components/payments/SettleSheet";
import { useStatementSharing } from "@/hooks/useStatementSharing";
import { NotFound, WithHistory } from "@/components/bills/Loading";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { BalanceChart } from "./BalanceChart";
import { StatementLineRow } from "./StatementLineRow";
import { UnpaidShares } from "./UnpaidShares";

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
    const today = useToday();
    const debts = useLedger((state) => selectDebts(state, today)).filter(({ memberId, creditorId }) =>
        [memberId, creditorId].includes(member.id)
    );
    const [settling, setSettling] = useState(false);
    const ranged = Boolean(range.from ?? range.to);
    const about = joinFacts(member.archived && t("common.archived"), member.note);
    const dueToday = (
        <>
            <View style={layout.spread}>
                <Figures
                    large={!ranged}
                    figures={[
                        {
                            label: t(ranged ? "statement.dueToday" : "common.stillDue"),
                            value: money(totalDue(open)),
                            tone: open.length > 0 ? "plain" : "paid",
                        },
                    ]}
                />
                <Button
                    look={open.length > 0 ? "filled" : "text"}
                    label={t(open.length > 0 ? "transfer.settle" : "credit.payAhead")}
                    onPress={() => setSettling(true)}
                />
            </View>
            {(member.credit.length > 0 || debts.some(({ creditorId }) => creditorId)) && (
                <View>
                    <Standing member={member} debts={debts} />
                </View>
            )}
        </>
    );
    return (
        <>
            <View style={layout.block}>
                {about ? (
                    <Text tone="muted" numberOfLines={2}>
                        {about}
                    </Text>
                ) : null}
                {!ranged && dueToday}
                <View style={layout.wrap}>
                    <DateRangeChip range={range} onChange={onRangeChange} />
                </View>
                {ranged && (
                    <Figures
                        large
                        figures={[
                            { label: t("statement.closing"), value: describeBalance(statement.closingMinor, locale) },
                        ]}
                    />
                )}
                <Figures
                    figures={[
                        ranged && {
                            label: t("statement.opening"),
                            value: describeBalance(statement.openingMinor, locale),
                        },
                        { label: t("statement.charged"), value: money(statement.chargedMinor) },
                        { label: t("common.paid"), value: money(statement.paidMinor) },
                        ...(["own", "setOff", "paidBack"] as const).map(
                            (source) =>
                                statement[`${source}Minor`] > 0 && {
                                    label: t(`source.${source}`),
                                    value: money(statement[`${source}Minor`]),
                                }
                        ),
                    ]}
                />
                {ranged && (
                    <>
                        <Divider />
                        {dueToday}
                    </>
                )}
            </View>
            {!ranged && open.length > 0 && <UnpaidShares member={member} open={open} />}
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
    const { open, sheet } = useEntryOpening();
    const renderRow = useCallback((line: StatementLine) => <StatementLineRow line={line} onOpen={open} />, [open]);
    const books = useLedger((state) => selectBooks(state, household?.id));
    const [range, setRange] = useState<DayRange>({});
    const statement = useMemo(() => statementOf(books, memberId, range), [books, memberId, range]);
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
                    rows={newestFirst}
                    renderRow={renderRow}
                    header={<Overview member={member} statement={statement} range={range} onRangeChange={setRange} />}
                />
                {sheet}
            </WithHistory>
        </Screen>
    );
}

import { type Debt, shiftDay } from "@splitter/ledger";
import { describeSetOff, joinFacts } from "@splitter/locale";
import { RowNote } from "@/components/bills/RowNote";
import { selectMember } from "@splitter/state";
import type { ReactElement } from "react";
import { MemberBadge } from "@/components/bills/Badges";
import { IconAction } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { useStatementSharing } from "@/hooks/useStatementSharing";

interface Props {
    debt: Debt;
    namesHousehold: boolean;
    onSettle: () => void;
}

export function DebtRow({ debt, namesHousehold, onSettle }: Props): ReactElement | null {
    const { memberId, creditorId, dueMinor, missedDay } = debt;
    const locale = useLocale();
    const { t, money, day } = locale;
    const names = useNames();
    const statement = useStatementSharing();
    const member = useLedger((state) => selectMember(state, memberId));
    if (!member) return null;
    const { name, householdId } = member;
    return (
        <Row
            leading={<MemberBadge name={name} />}
            title={name}
            detail={joinFacts(
                creditorId && t("payer.owesWhom", { name: names.member(creditorId) }),
                namesHousehold && names.household(householdId)
            )}
            amount={money(dueMinor)}
            actions={
                <IconAction
                    icon="send-outline"
                    label={t("home.sendRequest", { name })}
                    disabled={statement.busy}
                    onPress={() => statement.send(member)}
                />
            }
            onPress={onSettle}
        >
            <RowNote lines={3} text={describeSetOff(debt, names.member(creditorId ?? ""), locale)} />
            {missedDay && (
                <Text variant="detail" tone="danger">
                    {t("home.lateSince", { day: day(shiftDay(missedDay, { days: 1 })) })}
                </Text>
            )}
        </Row>
    );
}

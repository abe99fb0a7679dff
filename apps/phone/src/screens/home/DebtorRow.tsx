import { type Debtor, shiftDay } from "@splitter/ledger";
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
    debtor: Debtor;
    namesHousehold: boolean;
    onSettle: () => void;
}

export function DebtorRow({
    debtor: { memberId, dueMinor, missedDay },
    namesHousehold,
    onSettle,
}: Props): ReactElement | null {
    const { t, money, day } = useLocale();
    const names = useNames();
    const statement = useStatementSharing();
    const member = useLedger((state) => selectMember(state, memberId));
    if (!member) return null;
    const { name, householdId } = member;
    return (
        <Row
            leading={<MemberBadge name={name} />}
            title={name}
            detail={namesHousehold ? names.household(householdId) : null}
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
            {missedDay && (
                <Text variant="detail" tone="danger">
                    {t("home.lateSince", { day: day(shiftDay(missedDay, { days: 1 })) })}
                </Text>
            )}
        </Row>
    );
}

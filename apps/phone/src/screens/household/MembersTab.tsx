import { useNavigation } from "@react-navigation/native";
import { hasLeft, type Member } from "@splitter/ledger";
import { describeStay, joinFacts } from "@splitter/locale";
import { archiveMember, selectMembersOf, selectOpenBalances } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { AddButton } from "@/components/ui/AddButton";
import { Button, IconAction } from "@/components/ui/Button";
import { ScrollPage } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { useWrite } from "@/hooks/useWrite";
import { useLedger } from "@/hooks/store";
import { MemberBadge } from "@/components/bills/Badges";
import { RowNote } from "@/components/bills/RowNote";
import { SettleSheet } from "@/components/payments/SettleSheet";
import { useRecordMenu } from "@/hooks/useRecordMenu";
import { NoMembers } from "./NoMembers";

function useMemberMenu(): (member: Member) => Promise<void> {
    const { t } = useLocale();
    const navigation = useNavigation();
    const openMenu = useRecordMenu();
    return ({ id, householdId, name, archived }) =>
        openMenu({
            name,
            archived,
            identity: { memberId: id },
            deleteQuestion: t("member.deleteQuestion", { name }),
            edit: () => navigation.navigate("MemberForm", { householdId, memberId: id }),
            setArchived: (value) => archiveMember(id, value),
        });
}

export function MembersTab({ householdId }: { householdId: string }): ReactElement {
    const locale = useLocale();
    const { t, money, percent } = locale;
    const today = useToday();
    const { run } = useWrite();
    const navigation = useNavigation();
    const openMenu = useMemberMenu();
    const members = useLedger((state) => selectMembersOf(state, householdId));
    const balances = useLedger((state) => selectOpenBalances(state, householdId));
    const [settling, setSettling] = useState<Member | null>(null);

    function rowOf(member: Member): ReactElement {
        const { id, name } = member;
        const dueMinor = balances.get(id)?.dueMinor ?? 0;
        const actions = (
            <>
                {dueMinor > 0 && (
                    <Button
                        label={t("transfer.settle")}
                        fullLabel={t("transfer.settleFor", { name })}
                        onPress={() => setSettling(member)}
                    />
                )}
                {dueMinor === 0 && !member.archived && hasLeft(member, today) && (
                    <Button
                        label={t("common.archive")}
                        fullLabel={t("working.archiveLeaver", { name })}
                        onPress={() => run(archiveMember(id, true))}
                    />
                )}
                <IconAction
                    icon="dots-vertical"
                    label={t("common.actions", { name })}
                    onPress={() => openMenu(member)}
                />
            </>
        );
        return (
            <Row
                key={id}
                leading={<MemberBadge name={name} />}
                title={name}
                detail={joinFacts(
                    member.archived && t("common.archived"),
                    member.defaultWeight > 0 && percent(member.defaultWeight)
                )}
                actions={actions}
                onPress={() => navigation.navigate("Statement", { memberId: id })}
            >
                <RowNote text={describeStay(member, locale)} lines={2} />
                <RowNote text={member.note} />
                <Text variant="label" tone={dueMinor > 0 ? "plain" : "paid"}>
                    {dueMinor > 0 ? t("member.owes", { amount: money(dueMinor) }) : t("member.settled")}
                </Text>
            </Row>
        );
    }

    return (
        <>
            <ScrollPage>{members.length > 0 ? members.map(rowOf) : <NoMembers householdId={householdId} />}</ScrollPage>
            <AddButton
                label={t("member.add")}

                onPress={() => navigation.navigate("MemberForm", { householdId })}
            />
            {settling && <SettleSheet member={settling} onClose={() => setSettling(null)} />}
        </>
    );
}

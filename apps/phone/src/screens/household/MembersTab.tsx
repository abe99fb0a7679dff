import { useNavigation } from "@react-navigation/native";
import { findById, hasLeft, type Member } from "@splitter/ledger";
import { describeStay, joinFacts } from "@splitter/locale";
import { archiveMember, selectMembersOf, selectDebts } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { AddButton } from "@/components/ui/AddButton";
import { Button, IconAction } from "@/components/ui/Button";
import { ScrollPage } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { useWrite } from "@/hooks/useWrite";
import { useLedger } from "@/hooks/store";
import { MemberBadge } from "@/components/bills/Badges";
import { RowNote } from "@/components/bills/RowNote";
import { Standing } from "@/components/payments/Standing";
import { SettleSheet } from "@/components/payments/SettleSheet";
import { useRecordMenu } from "@/hooks/useRecordMenu";
import { NoMembers } from "./NoMembers";

function useMemberMenu(payAhead: (id: string) => void): (member: Member) => Promise<void> {
    const { t } = useLocale();
    const navigation = useNavigation();
    const openMenu = useRecordMenu();
    return ({ id, householdId, name, archived }) =>
        openMenu({
            name,
            archived,
            identity: { memberId: id },
            extra: { label: t("credit.payAhead"), value: () => payAhead(id) },
            deleteQuestion: t("member.deleteQuestion", { name }),
            edit: () => navigation.navigate("MemberForm", { householdId, memberId: id }),
            setArchived: (value) => archiveMember(id, value),
        });
}

export function MembersTab({ householdId }: { householdId: string }): ReactElement {
    const locale = useLocale();
    const { t, percent } = locale;
    const today = useToday();
    const { run } = useWrite();
    const navigation = useNavigation();

    const members = useLedger((state) => selectMembersOf(state, householdId));
    const debts = useLedger((state) => selectDebts(state, today));
    const [settlingId, setSettlingId] = useState<string>();
    const settling = findById(members, settlingId);
    const openMenu = useMemberMenu(setSettlingId);

    function rowOf(member: Member): ReactElement {
        const { id, name } = member;
        const owes = debts.some(({ memberId }) => memberId === id);
        const isSquare = !owes && member.credit.length === 0;
        const actions = (
            <>
                {!isSquare && (
                    <Button
                        label={t("transfer.settle")}
                        fullLabel={t("transfer.settleFor", { name })}
                        onPress={() => setSettlingId(id)}
                    />
                )}
                {isSquare && !member.archived && hasLeft(member, today) && (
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
                <Standing member={member} debts={debts} />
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
            {settling && <SettleSheet member={settling} onClose={() => setSettlingId(undefined)} />}
        </>
    );
}

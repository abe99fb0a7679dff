import { useNavigation } from "@react-navigation/native";
import type { Member, OpenShare } from "@splitter/ledger";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { BillRow } from "@/components/bills/BillRow";

const MOST_ROWS = 6;

export function UnpaidShares({ member, open }: { member: Member; open: OpenShare[] }): ReactElement {
    const { t } = useLocale();
    const navigation = useNavigation();
    const showAll = (): void =>
        navigation.navigate("History", {
            householdId: member.householdId,
            memberId: member.id,
            kind: "bill",
            status: "open",
        });
    return (
        <Section title={t("statement.unpaid")}>
            {open.slice(0, MOST_ROWS).map(({ bill, share, dueMinor }) => (
                <BillRow key={bill.id} bill={bill} amountMinor={share.shareMinor} dueMinor={dueMinor} />
            ))}
            {open.length > MOST_ROWS && (
                <Button label={t("statement.showAll", { count: open.length })} onPress={showAll} />
            )}
        </Section>
    );
}

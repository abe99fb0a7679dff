import type { Debt, Member } from "@splitter/ledger";
import { describeCredit, describeDebt, describeSetOff } from "@splitter/locale";
import { Fragment, type ReactElement } from "react";
import { RowNote } from "@/components/bills/RowNote";
import { shorten } from "@/components/ui/shorten";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";

/** What a member owes and is owed, and their credit. */
export function Standing({ member, debts }: { member: Member; debts: readonly Debt[] }): ReactElement {
    const locale = useLocale();
    const { t, money } = locale;
    const names = useNames();
    const nameOf = (id: string | null): string => shorten(names.member(id ?? ""));
    const owed = debts.filter(({ memberId }) => memberId === member.id);
    const namesCreditors = owed.some(({ creditorId }) => creditorId);
    const inFavour = [
        ...debts
            .filter(({ creditorId, dueMinor }) => creditorId === member.id && dueMinor > 0)
            .map(({ memberId, dueMinor }) => t("payer.isOwed", { name: nameOf(memberId), amount: money(dueMinor) })),
        ...describeCredit(member, nameOf, locale),
    ];
    return (
        <>
            {owed.map((debt) => (
                <Fragment key={debt.creditorId}>
                    <Text variant="label">
                        {namesCreditors
                            ? describeDebt(debt, nameOf, locale)
                            : t("member.owes", { amount: money(debt.dueMinor) })}
                    </Text>
                    <RowNote lines={3} text={describeSetOff(debt, nameOf(debt.creditorId), locale)} />
                </Fragment>
            ))}
            {(owed.length === 0 || inFavour.length > 0) && (
                <Text variant="label" tone="paid">
                    {inFavour.join("\n") || t("member.settled")}
                </Text>
            )}
        </>
    );
}

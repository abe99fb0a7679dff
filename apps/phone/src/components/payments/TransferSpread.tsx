import { fillShares, type OpenShare, sumOf, totalDue } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { CategoryBadge } from "@/components/bills/Badges";
import { Section } from "@/components/ui/layout";
import { Row, type RowProps } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";

type FilledShare = ReturnType<typeof fillShares>[number];

/** How many shares stay unfolded on each side of the one where the money stops. */
const AROUND_STOP = 1;

function figuresOf(shares: FilledShare[], { t, money }: Locale): Pick<RowProps, "amount" | "status" | "statusTone"> {
    const paysMinor = sumOf(shares, (share) => share.paysMinor);
    const leftMinor = totalDue(shares) - paysMinor;
    return {
        amount: money(paysMinor),
        status:
            leftMinor === 0
                ? t("transfer.clears", { count: shares.length })
                : t("transfer.leaves", { amount: money(leftMinor) }),
        statusTone: leftMinor === 0 ? "paid" : "muted",
    };
}

function ShareRow({ share, isStop }: { share: FilledShare; isStop?: boolean }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const names = useNames();
    const { bill } = share;
    return (
        <Row
            leading={<CategoryBadge category={names.category(bill.categoryId)} />}
            title={names.categoryName(bill.categoryId)}
            detail={locale.period(bill)}
            {...figuresOf([share], locale)}
        >
            <Text variant="detail" tone="muted">
                {bill.dueDate ? t("bill.dueOn", { day: locale.day(bill.dueDate) }) : t("transfer.noDueDate")}
            </Text>
            {isStop && (
                <Text variant="label" tone="accent">
                    {t("transfer.stopsHere")}
                </Text>
            )}
        </Row>
    );
}

function FoldedShares({ side, shares }: { side: "earlier" | "later"; shares: FilledShare[] }): ReactElement {
    const locale = useLocale();
    const [expanded, setExpanded] = useState(false);
    const folds = shares.length > 1;
    return (
        <>
            {folds && (
                <Row
                    title={locale.t(`transfer.${side}`, { count: shares.length })}
                    {...figuresOf(shares, locale)}
                    expanded={expanded}
                    onPress={() => setExpanded(!expanded)}
                />
            )}
            {(expanded || !folds) && shares.map((share) => <ShareRow key={share.bill.id} share={share} />)}
        </>
    );
}

/** What an amount pays on each open share. A long list is folded around the share where the money stops. */
export function TransferSpread({
    title,
    amountMinor,
    open,
}: {
    title: string;
    amountMinor: number;
    open: OpenShare[];
}): ReactElement {
    const shares = fillShares(amountMinor, open);
    const stopIndex = shares.filter(({ paysMinor }) => paysMinor > 0).length - 1;
    const stop = amountMinor < totalDue(open) ? shares[stopIndex] : undefined;
    const [from, to] = [Math.max(0, stopIndex - AROUND_STOP), stopIndex + AROUND_STOP + 1];
    return (
        <Section title={title}>
            <FoldedShares side="earlier" shares={shares.slice(0, from)} />
            {shares.slice(from, to).map((share) => (
                <ShareRow key={share.bill.id} share={share} isStop={share === stop} />
            ))}
            <FoldedShares side="later" shares={shares.slice(to)} />
        </Section>
    );
}

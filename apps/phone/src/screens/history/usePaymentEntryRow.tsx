import { excerptOf, isReceived, noteOf, type PaymentEntry } from "@splitter/ledger";
import { describeEntry, describeEntryKind, joinFacts } from "@splitter/locale";
import type { ReactElement } from "react";
import { PaymentBadge } from "@/components/bills/Badges";
import { RowNote } from "@/components/bills/RowNote";
import { Row } from "@/components/ui/Row";
import { shorten } from "@/components/ui/shorten";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";

interface Props {
    entry: PaymentEntry;
    householdName?: string;
    sought: string;
    onOpen: (entry: PaymentEntry) => void;
}

export function usePaymentEntryRow(): (props: Props) => ReactElement {
    const locale = useLocale();
    const names = useNames();
    return function paymentEntryRow({ entry, householdName, sought, onOpen }: Props): ReactElement {
        const { parts } = entry;
        const name = shorten(names.member(entry.memberId));
        const excerpt = [noteOf(entry), ...parts.map(({ payment }) => payment.note)]
            .map((note) => excerptOf(note, sought))
            .find(Boolean);
        return (
            <Row
                leading={<PaymentBadge source={entry.source} />}
                title={
                    isReceived(entry)
                        ? locale.t("payment.by", { name })
                        : joinFacts(name, describeEntryKind(entry, locale))
                }
                detail={joinFacts(
                    householdName && shorten(householdName),
                    describeEntry(entry, parts[0] && names.bill(parts[0].bill), names.member, locale)
                )}
                amount={locale.money(entry.amountMinor)}
                amountTone={isReceived(entry) ? "paid" : "muted"}
                status={locale.day(entry.day)}
                onPress={() => onOpen(entry)}
            >
                <RowNote text={excerpt || noteOf(entry)} lines={excerpt ? 2 : 1} />
            </Row>
        );
    };
}

import { selectBillsToEnter } from "@splitter/state";
import type { ReactElement } from "react";
import { BillToEnterRow } from "@/components/bills/BillToEnterRow";
import { Section } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";

/** Leads on through the month's bills, this household's first. */
export function NextToEnter({ householdId }: { householdId: string }): ReactElement | null {
    const { t } = useLocale();
    const today = useToday();
    const all = useLedger((state) => selectBillsToEnter(state, today));
    const next = all.find(({ preceding }) => preceding.householdId === householdId) ?? all[0];
    if (!next) return null;
    return (
        <Section title={t("home.nextToEnter")}>
            <BillToEnterRow {...next} />
        </Section>
    );
}

import type { HistoryFilter } from "@splitter/ledger";
import {
    selectBilledCategories,
    selectBills,
    selectCategories,
    selectHouseholds,
    selectMembersOf,
} from "@splitter/state";
import { dequal } from "dequal/lite";
import { memo, type ReactElement } from "react";
import { ChipRow } from "@/components/ui/Chip";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { DateRangeChip } from "@/components/form/DateRange";
import type { Answer } from "@/components/ui/Questions";

export type Filter = Omit<HistoryFilter, "text"> & { householdId?: string };

interface Props {
    filter: Filter;
    onChange: (patch: Filter) => void;
}

export const KINDS = ["bill", "payment"] as const;
export const STATUSES = ["open", "unpaid", "partial", "paid", "overdue"] as const;
export const ATTACHMENTS = ["with", "without"] as const;
export const ORDERS = ["oldest", "largest", "smallest"] as const;

/** Nothing to choose with only one household. */
export function HouseholdChip({ filter, onChange }: Props): ReactElement | null {
    const { t } = useLocale();
    const households = useLedger(selectHouseholds);
    if (households.length < 2) return null;
    return (
        <ChoiceChip
            name={t("common.household")}
            options={households.map(({ id, name }) => ({ value: id, label: name }))}
            value={filter.householdId}
            onChange={(householdId) => onChange({ householdId, memberId: undefined, categoryId: undefined })}
        />
    );
}

interface ChipProps extends Pick<Props, "onChange"> {
    field: keyof Filter;
    name: string;
    options: Answer<unknown>[];
    value: unknown;
    defaultLabel?: string;
}

/** Its options are told apart by value, so a choice redraws only its own chip. */
const FilterChip = memo(function FilterChip({ field, onChange, ...chip }: ChipProps): ReactElement {
    return <ChoiceChip {...chip} onChange={(value) => onChange({ [field]: value })} />;
}, dequal);

export const FilterChips = memo(function FilterChips({ filter, onChange }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const names = useNames();
    const billed = useLedger((state) => selectBilledCategories(state, filter.householdId));
    // The chosen category keeps its name on the chip after its last bill has gone.
    const categories = useLedger(selectCategories).filter(
        (category) => category.id === filter.categoryId || billed.includes(category)
    );
    const members = useLedger((state) => selectMembersOf(state, filter.householdId));
    const hasAttachments = useLedger((state) =>
        selectBills(state, filter.householdId).some(({ attachments }) => attachments.length > 0)
    );
    const homeOf = (id: string): string | undefined => (filter.householdId ? undefined : names.household(id));

    function chipFor<Key extends keyof Filter>(
        key: Key,
        name: string,
        options: Answer<NonNullable<Filter[Key]>>[],
        defaultLabel?: string
    ): [unknown, ReactElement] {
        const chip = { field: key, name, options, defaultLabel, onChange };
        return [filter[key], <FilterChip key={key} {...chip} value={filter[key]} />];
    }
    const chips: [unknown, ReactElement][] = [
        [filter.householdId, <HouseholdChip key="household" filter={filter} onChange={onChange} />],
        chipFor(
            "kind",
            t("history.kind"),
            KINDS.map((value) => ({ value, label: t(`history.kinds.${value}`) }))
        ),
        chipFor(
            "categoryId",
            t("common.category"),
            categories.map((category) => ({ value: category.id, label: locale.categoryName(category) }))
        ),
        chipFor(
            "memberId",
            t("common.member"),
            members.map(({ id, name, householdId }) => ({ value: id, label: name, detail: homeOf(householdId) }))
        ),
        chipFor(
            "status",
            t("history.status"),
            STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))
        ),
        ...(hasAttachments || filter.attachments
            ? [
                  chipFor(
                      "attachments",
                      t("attachments.title"),
                      ATTACHMENTS.map((value) => ({ value, label: t(`attachments.filters.${value}`) }))
                  ),
              ]
            : []),
        [filter.from ?? filter.to, <DateRangeChip key="dates" range={filter} onChange={onChange} />],
        chipFor(
            "order",
            t("history.order"),
            ORDERS.map((value) => ({ value, label: t(`history.orders.${value}`) })),
            t("history.orders.newest")
        ),
    ];
    // Filters in use come first, where they cannot be missed.
    const inUse = chips.filter(([value]) => value);
    return (
        <ChipRow rewindOn={inUse.length}>
            {[...inUse, ...chips.filter(([value]) => !value)].map(([, chip]) => chip)}
        </ChipRow>
    );
});

import { findById, type Household } from "@splitter/ledger";
import { selectCategories } from "@splitter/state";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { CheckRow } from "@/components/ui/CheckRow";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import type { HouseholdControl } from "./householdFormSchema";

interface Props {
    control: HouseholdControl;
    household: Household;
}

/** Offers to take back the categories that were dismissed for good on home. */
export function DismissedCategories({ control, household }: Props): ReactElement | null {
    const { t, categoryName } = useLocale();
    const categories = useLedger(selectCategories);
    const { value: chosen, onChange } = useController({ control, name: "askAgain" }).field;
    const dismissed = household.dismissals
        .filter(({ through }) => through === null)
        .flatMap(({ categoryId }) => findById(categories, categoryId) ?? [])
        .filter(({ archived }) => !archived);
    if (dismissed.length === 0) return null;
    return (
        <View role="group" aria-label={t("household.dismissed")}>
            <Text variant="label" tone="accent">
                {t("household.dismissed")}
            </Text>
            {dismissed.map((category) => (
                <CheckRow
                    key={category.id}
                    label={t("household.askAgain", { name: categoryName(category) })}
                    checked={chosen.includes(category.id)}
                    onChange={(checked) =>
                        onChange(checked ? [...chosen, category.id] : chosen.filter((id) => id !== category.id))
                    }
                />
            ))}
        </View>
    );
}

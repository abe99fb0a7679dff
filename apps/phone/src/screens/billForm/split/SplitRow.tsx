import { memo, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { RowNote } from "@/components/bills/RowNote";
import { Field } from "@/components/form/Field";
import { IconAction } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import type { BillForm } from "../useBillForm";
import type { SplitValues } from "../values";

interface Props extends Omit<SplitValues, "split"> {
    billForm: BillForm;
    index: number;
    name: string;
    /** The member's share, after their old one if an edit changes it. */
    preview: string;
    remark?: string | null;
    /** The part that would make the split add up, if there is one. */
    withRest?: string;
}

export const SplitRow = memo(function SplitRow(props: Props): ReactElement {
    const {
        billForm: { form, readers },
        index,
        name,
        splitMethod,
        byPercent,
        preview,
        remark,
        withRest,
    } = props;
    const { t, sign } = useLocale();
    const { field: included } = useController({ control: form.control, name: `split.${index}.included` });
    const kinds = {
        percent: { label: t("split.percentOf", { name }), affix: "%", reader: readers.percent },
        fixed: { label: t("split.fixedOf", { name }), affix: sign, reader: readers.share },
        days: {
            label: t("working.daysFor", { name }),
            affix: byPercent ? undefined : t("working.daysUnit"),
            reader: readers.days,
        },
    };
    const fields = (["days", "percent", "fixed"] as const).filter(
        (field) => field === splitMethod || (field === "percent" && splitMethod === "days" && byPercent)
    );
    const share = (
        <Text variant={fields[0] ? "label" : "title"} tone={included.value ? "plain" : "muted"} style={layout.shrink}>
            {preview}
        </Text>
    );
    return (
        <View style={layout.line}>
            <View style={layout.fill}>
                <CheckRow
                    label={name}
                    checked={included.value}
                    onChange={included.onChange}
                    aside={!fields[0] && share}
                >
                    {fields[0] && share}
                    <RowNote text={remark} lines={3} />
                </CheckRow>
            </View>
            {withRest !== undefined && fields[0] && (
                <IconAction
                    icon="arrow-collapse-right"
                    tone="accent"
                    label={t("split.giveRest", { name })}
                    onPress={() => form.setValue(`split.${index}.${fields[0]!}`, withRest, { shouldDirty: true })}
                />
            )}
            {included.value &&
                fields.map((field) => (
                    <View key={field} style={fields[1] ? styles.oneOfTwo : styles.only}>
                        <Field
                            compact
                            control={form.control}
                            name={`split.${index}.${field}`}
                            kind="number"
                            {...kinds[field]}
                        />
                    </View>
                ))}
        </View>
    );
});

const styles = StyleSheet.create({ only: { width: "38%" }, oneOfTwo: { width: "26%" } });

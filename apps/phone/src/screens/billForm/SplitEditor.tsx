import { useIsFocused } from "@react-navigation/native";
import { isNewcomer, overpaidRefusal, scaleToWhole, shareOf, type SplitMethod, WHOLE_PERCENT } from "@splitter/ledger";
import { DASH } from "@splitter/locale";
import { selectSplitPreview, splitDrafted } from "@splitter/state";
import { memo, type ReactElement, useLayoutEffect } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button, IconAction } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Segments } from "@/components/ui/Segments";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNames } from "@/hooks/names";
import { useLedger, useLedgerDispatch } from "@/hooks/store";
import { Field } from "@/components/form/Field";

import { type BillForm, useValues } from "./useBillForm";
import { type BillSetting, splitOf } from "./values";

const WATCHED = ["amount", "splitMethod", "split"] as const;
const METHODS = ["equal", "percent", "fixed"] as const;

interface RowProps {
    billForm: BillForm;
    index: number;
    name: string;
    method: SplitMethod;
    /** The member's share, after their old one if an edit changes it. */
    preview: string;
    /** The part that would make the split add up, if there is one. */
    withRest?: string;
}

const SplitRow = memo(function SplitRow({
    billForm: { form, readers },
    index,
    name,
    method,
    preview,
    withRest,
}: RowProps): ReactElement {
    const { t, sign } = useLocale();
    const { field: included } = useController({ control: form.control, name: `split.${index}.included` });
    const share = (
        <Text
            variant={method === "equal" ? "title" : "label"}
            tone={included.value ? "plain" : "muted"}
            style={layout.shrink}
        >
            {preview}
        </Text>
    );
    return (
        <View style={styles.row}>
            <View style={layout.fill}>
                <CheckRow
                    label={name}
                    checked={included.value}
                    onChange={included.onChange}
                    aside={method === "equal" && share}
                >
                    {method !== "equal" && share}
                </CheckRow>
            </View>
            {withRest !== undefined && method !== "equal" && (
                <IconAction
                    icon="arrow-collapse-right"
                    tone="accent"
                    label={t("split.giveRest", { name })}
                    onPress={() => form.setValue(`split.${index}.${method}`, withRest, { shouldDirty: true })}
                />
            )}
            {included.value && method !== "equal" && (
                <View style={styles.weight}>
                    <Field
                        key={method}
                        compact
                        control={form.control}
                        name={`split.${index}.${method}`}
                        kind="number"
                        label={t(`split.${method}Of`, { name })}
                        affix={method === "percent" ? "%" : sign}
                        reader={method === "percent" ? readers.percent : readers.share}
                    />
                </View>
            )}
        </View>
    );
});

export function SplitEditor({ billForm, setting }: { billForm: BillForm; setting: BillSetting }): ReactElement {
    const { edited, preceding, members } = setting;
    const { t, money, percent } = useLocale();
    const names = useNames();
    const dispatch = useLedgerDispatch();
    const { form, readers, change } = billForm;
    const { splitMethod, split } = useValues(billForm, WATCHED);

    // The store holds one preview, and a reminder can lead to a second form on top of this one.
    const isFocused = useIsFocused();
    useLayoutEffect(() => {
        if (!isFocused) return undefined;
        const draft = (): void => void dispatch(splitDrafted(splitOf(form.getValues(), readers)));
        draft();
        return form.subscribe({ name: WATCHED, formState: { values: true }, callback: draft });
    }, [dispatch, form, readers, isFocused]);
    const preview = useLedger((state) => selectSplitPreview(state, edited));
    const { shares = [], refusal } = preview ?? {};
    const overpaid = edited && shares.length > 0 ? overpaidRefusal(edited, shares) : null;

    function previewOf({ memberId, included }: (typeof split)[number]): string {
        const share = shares.find((allotment) => allotment.memberId === memberId);
        const now = included ? (share ? money(share.shareMinor) : DASH) : t("split.leftOut");
        const old = edited && shareOf(edited, memberId)?.shareMinor;
        return old === undefined || old === share?.shareMinor ? now : `${money(old)} → ${now}`;
    }

    function withRestFor({ included, percent: typedPercent, fixed }: (typeof split)[number]): string | undefined {
        const [reader, text] = splitMethod === "percent" ? [readers.weight, typedPercent] : [readers.share, fixed];
        const left =
            refusal?.code === "fixedTotal"
                ? refusal.leftMinor
                : refusal?.code === "percentTotal"
                  ? WHOLE_PERCENT - refusal.total
                  : 0;
        const part = (reader.read(text).value ?? 0) + left;
        return included && left !== 0 && part > 0 ? reader.write(part) : undefined;
    }

    function runningTotal(): string {
        if (!preview) return "";
        if (splitMethod === "percent" && refusal?.code !== "noMembers")
            return t("split.total", { total: percent(preview.totalWeight) });
        if (refusal) return names.refusal(refusal);
        return splitMethod === "fixed" && shares.length > 0 ? t("split.assigned") : "";
    }

    useAnnouncement(refusal ? runningTotal() : undefined);

    function scale(): void {
        const parts = splitOf(form.getValues(), readers)?.parts ?? [];
        const scaled = scaleToWhole(parts.map(({ weight }) => weight));
        parts.forEach(({ memberId }, at) => {
            const index = split.findIndex((row) => row.memberId === memberId);
            form.setValue(`split.${index}.percent`, readers.percent.write(scaled[at]), { shouldDirty: true });
        });
    }

    return (
        <View style={styles.editor}>
            <Segments
                label={t("split.title")}
                options={METHODS.map((value) => ({ value, label: t(`split.${value}`) }))}
                value={splitMethod}
                onChange={(method) => change({ splitMethod: method })}
            />
            {members
                .filter((member) => preceding && !member.archived && isNewcomer(member, preceding))
                .map(({ id }) => (
                    <Text key={id} variant="detail" tone="caution">
                        {t("split.newcomer", { name: names.member(id) })}
                    </Text>
                ))}
            {split.map((row, index) => (
                <SplitRow
                    key={row.memberId}
                    billForm={billForm}
                    index={index}
                    name={names.member(row.memberId)}
                    method={splitMethod}
                    preview={previewOf(row)}
                    withRest={withRestFor(row)}
                />
            ))}
            <View style={layout.spread}>
                <Text variant="label" aria-live="polite" tone={refusal ? "danger" : "paid"} style={layout.shrink}>
                    {runningTotal()}
                </Text>
                {refusal?.code === "percentTotal" && <Button label={t("split.scale")} onPress={scale} />}
            </View>
            {overpaid && <Notice kind="error" text={names.refusal(overpaid)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: 2, marginBottom: 16 },
    row: { flexDirection: "row", alignItems: "center", gap: 8 },
    weight: { width: "38%" },
});

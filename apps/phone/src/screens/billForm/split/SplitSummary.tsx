import { billUse, roomsUse, scaleToWhole, sumOf } from "@splitter/ledger";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { BillForm } from "../useBillForm";
import { meteringOf } from "../values";
import type { LiveSplit } from "./useSplitPreview";

/** Under the members: the running total, or what stands in the way. */
export function SplitSummary({
    billForm: { form, readers, unit },
    values,
    preview,
    working,
}: LiveSplit & { billForm: BillForm }): ReactElement {
    const { t, percent, quantity } = useLocale();
    const names = useNames();
    const refusal = preview?.refusal;
    const mainUse = billUse(meteringOf(values, readers));
    const rooms = working?.kind === "subMeters" ? roomsUse(working.parts) : 0;

    function summary(): string {
        if (!preview) return "";
        if (values.splitMethod === "percent" && refusal?.code !== "noMembers")
            return t("split.total", { total: percent(preview.totalWeight) });
        if (refusal) return names.refusal(refusal);
        if (working?.kind === "days" && values.byPercent)
            return t("split.total", { total: percent(sumOf(working.parts, (part) => part.percent ?? 0)) });
        if (working?.kind !== "subMeters")
            return values.splitMethod === "fixed" && preview.shares.length > 0 ? t("split.assigned") : "";
        if (mainUse === null) return t("working.noMainMeter");
        return working.commonUse > 0 ? t("working.common", { common: quantity(working.commonUse, unit) }) : "";
    }
    useAnnouncement(refusal ? summary() : undefined);

    function scale(): void {
        const included = values.split.filter((row) => row.included);
        const scaled = scaleToWhole(included.map((row) => readers.weight.read(row.percent).value ?? 0));
        included.forEach((row, at) =>
            form.setValue(`split.${values.split.indexOf(row)}.percent`, readers.percent.write(scaled[at]), {
                shouldDirty: true,
            })
        );
    }

    return (
        <>
            <View style={layout.spread}>
                <Text
                    variant="label"
                    aria-live="polite"
                    tone={refusal ? "danger" : working ? "muted" : "paid"}
                    style={layout.shrink}
                >
                    {summary()}
                </Text>
                {refusal?.code === "percentTotal" && <Button label={t("split.scale")} onPress={scale} />}
            </View>
            {mainUse !== null && rooms > mainUse && (
                <Notice
                    kind="caution"
                    text={t("working.roomsExceed", { rooms: quantity(rooms, unit), main: quantity(mainUse, unit) })}
                />
            )}
        </>
    );
}

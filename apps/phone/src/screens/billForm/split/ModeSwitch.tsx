import type { SplitMode } from "@splitter/ledger";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Segments } from "@/components/ui/Segments";
import { useLocale } from "@/hooks/locale";
import type { BillForm } from "../useBillForm";

const METHODS: SplitMode[] = ["equal", "percent", "fixed"];
const WORKINGS: SplitMode[] = ["days", "subMeters"];

export const ModeSwitch = memo(function ModeSwitch({
    billForm: { change },
    mode,
}: {
    billForm: BillForm;
    mode: SplitMode;
}): ReactElement {
    const { t } = useLocale();
    const [unfolded, setUnfolded] = useState(false);
    if (!unfolded && WORKINGS.includes(mode)) setUnfolded(true);
    // Days are weighed by percentages where the bill was otherwise split that way.
    const choose = (splitMethod: SplitMode): void =>
        change({
            splitMethod,
            ...((splitMethod === "equal" || splitMethod === "percent") && { byPercent: splitMethod === "percent" }),
        });
    const segments = (label: string, modes: SplitMode[]): ReactElement => (
        <Segments
            label={label}
            options={modes.map((value) => ({ value, label: t(`split.${value}`) }))}
            value={mode}
            onChange={choose}
        />
    );
    return (
        <View style={styles.switches}>
            <View style={[styles.first, !unfolded && styles.besideMore]}>
                <View style={layout.fill}>{segments(t("split.title"), METHODS)}</View>
                {!unfolded && (
                    <IconAction icon="dots-vertical" label={t("working.moreWays")} onPress={() => setUnfolded(true)} />
                )}
            </View>
            {unfolded && segments(t("working.moreWays"), WORKINGS)}
        </View>
    );
});

const styles = StyleSheet.create({
    switches: { gap: 8, marginBottom: 2 },
    first: { flexDirection: "row", alignItems: "center" },
    besideMore: { marginRight: -12 },
});

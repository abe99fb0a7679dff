import type { HistoryFilter, HistoryTotals } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

interface Props {
    /** Null until the whole history has been read. */
    totals: HistoryTotals | null;
    kind: HistoryFilter["kind"];
    /** Left out when there is nothing to clear. */
    onClear?: () => void;
}

/** Billed, paid and due describe the matching bills. The matching payments have a sum of their own. */
export function TotalsBar({ totals, kind, onClear }: Props): ReactElement {
    const { t, money } = useLocale();
    const figure = (minor: number | undefined): string => (minor === undefined ? "…" : money(minor));
    const counts = !totals
        ? t("common.loading")
        : joinFacts(
              kind !== "payment" && t("common.bills", { count: totals.billCount }),
              kind !== "bill" &&
                  `${t("common.payments", { count: totals.paymentCount })} (${money(totals.paymentsMinor)})`,
              ...(["own", "setOff", "credit", "paidBack"] as const).map(
                  (source) =>
                      totals.otherMinor[source] > 0 && `${t(`source.${source}`)} ${money(totals.otherMinor[source])}`
              )
          );
    return (
        <View role="group" aria-label={t("history.totals")}>
            <View style={[layout.inset, { paddingTop: 4, paddingBottom: 8, gap: 4 }]}>
                {kind !== "payment" && (
                    <Figures
                        figures={[
                            { label: t("history.billed"), value: figure(totals?.billedMinor) },
                            { label: t("common.paid"), value: figure(totals?.paidMinor) },
                            { label: t("common.stillDue"), value: figure(totals?.dueMinor) },
                        ]}
                    />
                )}
                <View style={layout.line}>
                    <Text variant="detail" tone="muted" aria-live="polite" style={layout.fill}>
                        {counts}
                    </Text>
                    {onClear && (
                        <View style={{ marginVertical: -12, marginRight: -12 }}>
                            <Button label={t("common.clear")} onPress={onClear} />
                        </View>
                    )}
                </View>
            </View>
            <Divider />
        </View>
    );
}

import { type Bill, type TimelineEvent, timelineOf } from "@splitter/ledger";
import { describeChange, joinFacts, localDay } from "@splitter/locale";
import { selectChanges } from "@splitter/state";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout, Section } from "@/components/ui/layout";
import { shorten } from "@/components/ui/shorten";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedger } from "@/hooks/store";
import { GUTTER, useColors } from "@/theme";
import { ChangeLines } from "@/components/bills/ChangeLines";

function EventWords({ event }: { event: TimelineEvent }): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const names = useNames();
    if (event.kind === "added") return <Text>{t("bill.added")}</Text>;
    if (event.kind === "paid") {
        const { source, amountMinor } = event.payment;
        if (source)
            return (
                <Text>
                    {joinFacts(shorten(names.member(event.memberId)), t(`source.${source}`), locale.money(amountMinor))}
                </Text>
            );
        return (
            <Text>
                {t("payment.made", {
                    name: shorten(names.member(event.memberId)),
                    amount: locale.money(event.payment.amountMinor),
                })}
            </Text>
        );
    }
    const { title, lines } = describeChange(event.change, locale);
    return (
        <>
            <Text>{title}</Text>
            <ChangeLines change={event.change} lines={lines} />
        </>
    );
}

export function Timeline({ bill }: { bill: Bill }): ReactElement {
    const locale = useLocale();
    const colors = useColors();
    const changes = useLedger((state) => selectChanges(state, bill.householdId));
    const events = timelineOf(bill, changes, (at) => localDay(new Date(at)));
    const dotColors = { added: colors.primary, paid: colors.paid, changed: colors.outline };
    return (
        <Section title={locale.t("bill.timeline")}>
            {events.map((event, index) => (
                <View key={event.key} style={styles.event}>
                    <View style={styles.rail}>
                        <View style={[styles.dot, { backgroundColor: dotColors[event.kind] }]} />
                        {index < events.length - 1 && (
                            <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />
                        )}
                    </View>
                    <View style={[layout.fill, styles.words]}>
                        <Text variant="caption" tone="muted">
                            {event.kind === "changed" ? locale.instant(event.change.at) : locale.day(event.day)}
                        </Text>
                        <EventWords event={event} />
                    </View>
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    event: { flexDirection: "row", gap: 12, paddingHorizontal: GUTTER },
    rail: { alignItems: "center", paddingTop: 9 },
    dot: { width: 10, height: 10, borderRadius: 5 },
    line: { flex: 1, width: 2, marginTop: 4, marginBottom: -5 },
    words: { paddingVertical: 6 },
});

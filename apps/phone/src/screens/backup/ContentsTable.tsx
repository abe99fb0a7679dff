import { attachmentsIn, type Snapshot, sumOf } from "@splitter/ledger";
import { DASH } from "@splitter/locale";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

const TABLES = ["households", "members", "bills", "payments", "attachments"] as const;
export type Contents = Record<(typeof TABLES)[number], number>;

export function contentsOf(snapshot: Snapshot): Contents {
    const { households, members, bills } = snapshot;
    const attachments = attachmentsIn(snapshot).length;
    const payments = sumOf(bills, (bill) => sumOf(bill.shares, (share) => share.payments.length));
    return { households: households.length, members: members.length, bills: bills.length, payments, attachments };
}

function Line({ cells, spoken }: { cells: string[]; spoken?: string }): ReactElement {
    return (
        <View
            accessible={Boolean(spoken)}
            role={spoken ? "group" : undefined}
            aria-label={spoken}
            aria-hidden={!spoken}
            style={styles.line}
        >
            {["name", "file", "device"].map((column, index) => (
                <Text
                    key={column}
                    variant={spoken ? "body" : "caption"}
                    tone={spoken ? "plain" : "muted"}
                    style={[styles.cell, index > 0 && styles.figure]}
                >
                    {cells[index]}
                </Text>
            ))}
        </View>
    );
}

/** What the file holds, beside what it would replace. */
export function ContentsTable({ file, device }: { file: Contents; device: Contents | undefined }): ReactElement {
    const { t, count } = useLocale();
    const [inFile, onDevice] = [t("backup.inFile"), t("backup.onDevice")];
    return (
        <View>
            <Line cells={["", inFile, onDevice]} />
            {TABLES.map((table) => {
                const name = t(`backup.tables.${table}`);
                const [theirs, ours] = [count(file[table]), device ? count(device[table]) : DASH];
                return (
                    <Line
                        key={table}
                        cells={[name, theirs, ours]}
                        spoken={`${name}. ${inFile}: ${theirs}. ${onDevice}: ${ours}`}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: 8, paddingVertical: 4 },
    cell: { flex: 1 },
    figure: { textAlign: "right" },
});

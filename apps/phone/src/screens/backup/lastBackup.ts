import type { Settings } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";

export const describeLastBackup = ({ lastBackupAt }: Settings, { t, instant }: Locale): string =>
    lastBackupAt ? t("backup.last", { time: instant(lastBackupAt) }) : t("backup.never");

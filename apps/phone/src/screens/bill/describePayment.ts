import type { Payment } from "@splitter/ledger";
import { joinFacts, type Locale } from "@splitter/locale";

export const describePayment = ({ paidOn, transferId, note }: Payment, { t, day }: Locale): string =>
    joinFacts(day(paidOn), transferId && t("transfer.part"), note);

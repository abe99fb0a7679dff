import { moreThanDueRefusal, type Day, type PaymentInput, paymentInputSchema } from "@splitter/ledger";
import type { FieldReader, Locale } from "@splitter/locale";
import type * as z from "zod";
import { ruleUnder, typed, typedOrBlank } from "@/components/form/schemaParts";

export interface PaymentReaders {
    amount: FieldReader<number>;
    day: FieldReader<Day>;
    note: FieldReader<string>;
}

export function paymentFormSchema(
    readers: PaymentReaders,
    roomMinor: number,
    locale: Locale
): z.ZodType<PaymentInput, Record<keyof PaymentInput, string>> {
    // With nothing due, even a blank amount is told why.
    const nothingDue = moreThanDueRefusal(1, roomMinor) ?? undefined;
    return paymentInputSchema
        .extend({
            amountMinor: typed(readers.amount, locale, nothingDue),
            paidOn: typed(readers.day, locale),
            note: typedOrBlank(readers.note),
        })
        .check(ruleUnder("amountMinor", locale, ({ amountMinor = 0 }) => moreThanDueRefusal(amountMinor, roomMinor)));
}

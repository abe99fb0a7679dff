import { type Currency, LIMITS } from "@splitter/ledger";
import { createLocale, currencyOf, type Locale } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { CheckRow } from "@/components/ui/CheckRow";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { ApplyDialog } from "./ApplyDialog";

const USUAL_DECIMALS = [0, 2, 3];

/** How a stored amount would read in another currency, or with other decimals. */
export const relabelled = (minor: number, currency: Currency, locale: Locale): string =>
    createLocale(locale.language, currency, locale.t, locale).money(minor);

export interface DecimalsQuestion {
    sampleMinor: number;
    /** The currency being changed to, if it is not only the decimals that change. */
    newCode?: string;
}

interface Props extends DecimalsQuestion {
    onApply: (decimals: number) => void;
    onDismiss: () => void;
}

/** Stored amounts are never rewritten, so other decimals change how they read. There is no right guess. */
export function DecimalsDialog({ sampleMinor, newCode, ...props }: Props): ReactElement {
    const locale = useLocale();
    const { t, currencyDecimals: present } = locale;
    const [picked, setPicked] = useState(newCode ? undefined : present);
    const offered = new Set(newCode ? [present, currencyOf(newCode).currencyDecimals] : [...USUAL_DECIMALS, present]);
    const money = (minor: number, currencyDecimals: number): string =>
        relabelled(minor, { currencyCode: newCode ?? locale.currencyCode, currencyDecimals }, locale);
    function labelOf(decimals: number): string {
        const amount = money(sampleMinor, decimals);
        return newCode ? t(decimals === present ? "settings.keepFigures" : "settings.ownDecimals", { amount }) : amount;
    }
    const title = t("settings.decimalsQuestion", { amount: locale.money(sampleMinor) });
    return (
        <ApplyDialog {...props} title={title} picked={picked}>
            <View role="radiogroup" aria-label={title}>
                {Array.from(offered, (decimals) => (
                    <CheckRow
                        key={decimals}
                        role="radio"
                        label={labelOf(decimals)}
                        checked={decimals === picked}
                        onChange={() => setPicked(decimals)}
                    >
                        <Text variant="detail" tone="muted">
                            {t("settings.billLimit", { amount: money(LIMITS.amountMinor, decimals) })}
                        </Text>
                    </CheckRow>
                ))}
            </View>
        </ApplyDialog>
    );
}

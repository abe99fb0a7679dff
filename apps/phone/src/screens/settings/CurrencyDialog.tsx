import { LIMITS } from "@splitter/ledger";
import { currencyLabel, findCurrencies } from "@splitter/locale";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { CheckRow } from "@/components/ui/CheckRow";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { ApplyDialog } from "./ApplyDialog";

interface SearchProps {
    picked: string | undefined;
    onPick: (code: string | undefined) => void;
}

/** Holds its own text: state above a Portal reaches the field a render late, which moves the cursor. */
function CurrencySearch({ picked, onPick }: SearchProps): ReactElement {
    const { t, language, currencyCode } = useLocale();
    const matchesOf = (typed: string): string[] =>
        typed.trim() ? findCurrencies(typed) : Array.from(new Set([currencyCode, ...findCurrencies("")]));
    const [{ text, codes }, setSearch] = useState(() => ({ text: "", codes: matchesOf("") }));
    function search(typed: string): void {
        const matches = matchesOf(typed);
        setSearch({ text: typed, codes: matches });
        onPick(matches[0]);
    }
    return (
        <>
            <TextInput
                label={t("settings.findCurrency")}
                aria-label={t("settings.findCurrency")}
                value={text}
                onChangeText={search}
                maxLength={LIMITS.search}
                autoCorrect={false}
            />
            {/* The key takes the list back to its top for each new search. */}
            <ScrollView key={text} nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.matches}>
                {codes.length === 0 && <Text tone="muted">{t("settings.noCurrency")}</Text>}
                <View role="radiogroup" aria-label={t("settings.currency")}>
                    {codes.map((code) => (
                        <CheckRow
                            key={code}
                            role="radio"
                            label={currencyLabel(code, language)}
                            checked={code === picked}
                            onChange={() => onPick(code)}
                        />
                    ))}
                </View>
            </ScrollView>
        </>
    );
}

interface Props {
    onApply: (code: string) => void;
    onDismiss: () => void;
}

export function CurrencyDialog(props: Props): ReactElement {
    const { t, currencyCode } = useLocale();
    const [picked, setPicked] = useState<string | undefined>(currencyCode);
    return (
        <ApplyDialog {...props} title={t("settings.currency")} picked={picked}>
            <CurrencySearch picked={picked} onPick={setPicked} />
            <Text variant="detail" tone="muted">
                {t("settings.relabels")}
            </Text>
        </ApplyDialog>
    );
}

// A fixed height keeps the field still while the matches change.
const styles = StyleSheet.create({ matches: { height: 216 } });

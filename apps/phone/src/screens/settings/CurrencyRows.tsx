import { type Currency, LIMITS } from "@splitter/ledger";
import { createLocale, currencyLabel, currencyOf, findCurrencies } from "@splitter/locale";
import { changeSettings, findSampleAmount } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { Divider, TextInput } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";
import { PickerField } from "@/components/form/PickerField";
import { Dialog } from "@/components/ui/Dialog";
import { type Answer, useQuestions } from "@/components/ui/Questions";
import { useWrite } from "@/hooks/useWrite";

const USUAL_DECIMALS = [0, 2, 3];
/** Shown when there is no bill to take an amount from. */
const EXAMPLE_MINOR = 125_000;

function CurrencyDialog({
    onChoose,
    onDismiss,
}: {
    onChoose: (code: string) => void;
    onDismiss: () => void;
}): ReactElement {
    const { t, language, currencyCode } = useLocale();
    const [text, setText] = useState("");
    const [picked, setPicked] = useState(currencyCode);
    const codes = useMemo(() => findCurrencies(text), [text]);
    const code = codes.includes(picked) ? picked : codes[0];
    function search(typed: string): void {
        setText(typed);
        setPicked("");
    }
    const actions = (
        <>
            <Button label={t("common.cancel")} onPress={onDismiss} />
            <Button label={t("common.apply")} disabled={!code} onPress={() => code && onChoose(code)} />
        </>
    );
    return (
        <Dialog title={t("settings.currency")} onDismiss={onDismiss} actions={actions}>
            <TextInput
                label={t("settings.findCurrency")}
                aria-label={t("settings.findCurrency")}
                value={text}
                onChangeText={search}
                maxLength={LIMITS.search}
                autoCorrect={false}
            />
            {code ? (
                <PickerField
                    label={t("settings.currency")}
                    options={codes.map((value) => ({ value, label: currencyLabel(value, language) }))}
                    value={code}
                    onChange={setPicked}
                />
            ) : (
                <Text tone="muted">{t("settings.noCurrency")}</Text>
            )}
            <Text variant="detail" tone="muted">
                {t("settings.relabels")}
            </Text>
        </Dialog>
    );
}

export function CurrencyRows(): ReactElement {
    const locale = useLocale();
    const { t, language, currencyCode, currencyDecimals } = locale;
    const dispatch = useLedgerDispatch();
    const { ask } = useQuestions();
    const { run } = useWrite();
    const [choosing, setChoosing] = useState(false);
    // If the bills cannot be read there may still be some, so the question is asked with an example.
    const sampleAmount = (): Promise<number | null> => dispatch(findSampleAmount()).catch(() => EXAMPLE_MINOR);

    function answerFor(currency: Currency, minor: number, label: (amount: string) => string): Answer<Currency> {
        const { money } = createLocale(language, currency);
        return {
            value: currency,
            label: label(money(minor)),
            detail: t("settings.billLimit", { amount: money(LIMITS.amountMinor) }),
        };
    }
    async function askWhich(
        minor: number,
        answers: Answer<Currency>[],
        chosen?: Currency
    ): Promise<Currency | undefined> {
        const answer = await ask<Currency | undefined>({
            title: t("settings.decimalsQuestion", { amount: locale.money(minor) }),
            answers,
            form: { chosen },
        });
        return answer?.value;
    }

    /** Stored amounts are never rewritten, so other decimals change how they read. There is no right guess. */
    async function chooseCurrency(code: string): Promise<void> {
        setChoosing(false);
        if (code === currencyCode) return;
        const own = currencyOf(code);
        const minor = own.currencyDecimals === currencyDecimals ? null : await sampleAmount();
        const currency =
            minor === null
                ? own
                : await askWhich(minor, [
                      answerFor({ currencyCode: code, currencyDecimals }, minor, (amount) =>
                          t("settings.keepFigures", { amount })
                      ),
                      answerFor(own, minor, (amount) => t("settings.ownDecimals", { amount })),
                  ]);
        if (currency) await run(changeSettings(currency));
    }

    async function chooseDecimals(): Promise<void> {
        const minor = (await sampleAmount()) ?? EXAMPLE_MINOR;
        const answers = Array.from(new Set([...USUAL_DECIMALS, currencyDecimals]), (decimals) =>
            answerFor({ currencyCode, currencyDecimals: decimals }, minor, String)
        );
        const present = answers.find(({ value }) => value.currencyDecimals === currencyDecimals)?.value;
        const chosen = await askWhich(minor, answers, present);
        // Only the decimals: a change of currency may still have been on its way when this question opened.
        if (chosen) await run(changeSettings({ currencyDecimals: chosen.currencyDecimals }));
    }

    return (
        <>
            <Row
                title={t("settings.currency")}
                detail={currencyLabel(currencyCode, language)}
                onPress={() => setChoosing(true)}
            />
            <Divider />
            <Row title={t("settings.decimals")} detail={String(currencyDecimals)} onPress={chooseDecimals} />
            {choosing && <CurrencyDialog onChoose={chooseCurrency} onDismiss={() => setChoosing(false)} />}
        </>
    );
}

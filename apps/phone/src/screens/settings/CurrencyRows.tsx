import type { Currency } from "@splitter/ledger";
import { currencyLabel, currencyOf } from "@splitter/locale";
import { changeSettings, findSampleAmount } from "@splitter/state";
import { type ReactElement, useState } from "react";
import { Divider } from "react-native-paper";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useLedgerDispatch } from "@/hooks/store";
import { useWrite } from "@/hooks/useWrite";
import { CurrencyDialog } from "./CurrencyDialog";
import { DecimalsDialog, type DecimalsQuestion, relabelled } from "./DecimalsDialog";

/** Shown when there is no bill to take an amount from. */
const EXAMPLE_MINOR = 125_000;

export function CurrencyRows(): ReactElement {
    const locale = useLocale();
    const { t, language, currencyCode, currencyDecimals } = locale;
    const dispatch = useLedgerDispatch();
    const { run } = useWrite();
    const [choosing, setChoosing] = useState(false);
    const [question, setQuestion] = useState<DecimalsQuestion | null>(null);
    // If the bills cannot be read there may still be some, so the question is asked with an example.
    const sampleAmount = (): Promise<number | null> => dispatch(findSampleAmount()).catch(() => EXAMPLE_MINOR);

    /** Says how a stored amount now reads, with Undo. */
    function relabel(change: Partial<Currency>, sampleMinor: number): Promise<void> {
        const present = { currencyCode, currencyDecimals };
        const after = relabelled(sampleMinor, { ...present, ...change }, locale);
        return run(
            async () => ({ ...(await dispatch(changeSettings(change))), undo: changeSettings(present) }),
            t("settings.amountsChanged", { before: locale.money(sampleMinor), after })
        );
    }

    async function applyCurrency(newCode: string): Promise<void> {
        setChoosing(false);
        if (newCode === currencyCode) return;
        const own = currencyOf(newCode);
        const sampleMinor = await sampleAmount();
        if (sampleMinor === null) await run(changeSettings(own));
        else if (own.currencyDecimals === currencyDecimals) await relabel(own, sampleMinor);
        else setQuestion({ sampleMinor, newCode });
    }

    async function applyDecimals(decimals: number, { sampleMinor, newCode }: DecimalsQuestion): Promise<void> {
        setQuestion(null);
        if (newCode) await relabel({ currencyCode: newCode, currencyDecimals: decimals }, sampleMinor);
        else if (decimals !== currencyDecimals) await relabel({ currencyDecimals: decimals }, sampleMinor);
    }

    return (
        <>
            <Row
                title={t("settings.currency")}
                detail={currencyLabel(currencyCode, language)}
                onPress={() => setChoosing(true)}
            />
            <Divider />
            <Row
                title={t("settings.decimals")}
                detail={String(currencyDecimals)}
                onPress={async () => setQuestion({ sampleMinor: (await sampleAmount()) ?? EXAMPLE_MINOR })}
            />
            {choosing && <CurrencyDialog onApply={applyCurrency} onDismiss={() => setChoosing(false)} />}
            {question && (
                <DecimalsDialog
                    {...question}
                    onApply={(decimals) => applyDecimals(decimals, question)}
                    onDismiss={() => setQuestion(null)}
                />
            )}
        </>
    );
}

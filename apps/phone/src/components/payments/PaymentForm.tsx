import { noteField, moreThanDueRefusal, type PaymentInput } from "@splitter/ledger";
import { dayReader, type FieldReader, textReader } from "@splitter/locale";
import type { Thunk, UndoableOutcome } from "@splitter/state";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";
import { useLedgerDispatch } from "@/hooks/store";
import { DateField } from "@/components/form/DateField";
import { Field } from "@/components/form/Field";
import { SaveFailure } from "@/components/form/SaveFailure";
import { useDiscardQuestion, useLeaveGuard } from "@/components/form/useLeaveGuard";
import { useSaving } from "@/components/form/useSaving";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/Toast";
import { useWrite } from "@/hooks/useWrite";

interface Props {
    title: string;
    standing: string;
    initial: PaymentInput;
    /** The most that the amount can be. */
    roomMinor: number;
    amountReader: FieldReader<number>;
    write: (terms: PaymentInput) => Thunk<UndoableOutcome>;
    doneText: (terms: PaymentInput) => string;
    onClose: () => void;
    /** Under the fields. It gets the amount, if that can be saved, and a way to leave that asks before losing text. */
    children: (amountMinor: number | null, leave: (go: () => void) => Promise<void>) => ReactNode;
}

/** The sheet for a payment, an edit of one, or a transfer. */
export function PaymentForm(props: Props): ReactElement {
    const { initial, roomMinor, amountReader, onClose } = props;
    const locale = useLocale();
    const { t } = locale;
    const dispatch = useLedgerDispatch();
    const names = useNames();
    const { announce } = useWrite();
    const askToDiscard = useDiscardQuestion();
    // The snackbar would lie over the sheet's fields.
    const { hide } = useToast();
    useEffect(hide, [hide]);

    const [days, notes] = useMemo(() => [dayReader(locale), textReader(locale, noteField)], [locale]);
    const form = useForm({
        defaultValues: {
            amount: amountReader.write(initial.amountMinor || null),
            paidOn: days.write(initial.paidOn),
            note: notes.write(initial.note),
        },
    });
    const { isDirty } = form.formState;
    useLeaveGuard(isDirty);
    const amountMinor = amountReader.read(useWatch({ control: form.control, name: "amount" })).value;
    // With nothing due, even a blank amount is told why.
    const refusal = moreThanDueRefusal(amountMinor ?? 1, roomMinor);

    const saving = useSaving(
        form,
        async ({ paidOn, note }) => {
            const terms = { amountMinor: amountMinor ?? 0, paidOn: days.read(paidOn).value ?? "", note };
            return { ...(await dispatch(props.write(terms))), terms };
        },
        (outcome) => {
            onClose();
            announce(props.doneText(outcome.terms), outcome);
        }
    );
    async function leave(go: () => void): Promise<void> {
        if (!isDirty || (await askToDiscard())) go();
    }

    return (
        <Sheet
            title={props.title}
            onDismiss={() => leave(onClose)}
            actions={<Button look="filled" label={t("common.save")} onPress={saving.submit} />}
        >
            <SaveFailure saving={saving} />
            <View style={layout.inset}>
                <Text variant="detail" tone="muted" style={{ marginBottom: 12 }}>
                    {props.standing}
                </Text>
                <Field
                    control={form.control}
                    name="amount"
                    kind="number"
                    label={t("common.amount")}
                    affix={locale.sign}
                    reader={amountReader}
                    required={roomMinor > 0}
                    conflict={refusal ? names.refusal(refusal) : undefined}
                    conflictAtOnce={refusal !== null && amountMinor !== null}
                />
                <DateField form={form} name="paidOn" label={t("common.date")} required />
                <Field control={form.control} name="note" label={t("common.note")} reader={notes} />
            </View>
            {props.children(refusal ? null : amountMinor, leave)}
        </Sheet>
    );
}

import { noteField, moreThanDueRefusal, type PaymentInput } from "@splitter/ledger";
import { dayReader, type FieldReader, textReader } from "@splitter/locale";
import type { Thunk, UndoableOutcome } from "@splitter/state";
import { memo, type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { Text } from "@/components/ui/Text";
import { useAgreedDispatch } from "@/hooks/useAgreedDispatch";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import { DateField } from "@/components/form/DateField";
import { Field } from "@/components/form/Field";
import { FormSheet, type Leave } from "@/components/form/FormSheet";
import { FormNotice } from "@/components/form/FormNotice";
import { type Saving, useSaving } from "@/components/form/useSaving";
import { type SchemaForm, useSchemaForm } from "@/components/form/useSchemaForm";
import { useWrite } from "@/hooks/useWrite";
import { paymentFormSchema, type PaymentReaders } from "./paymentFormSchema";

interface Props {
    title: string;
    standing: string;
    /** What to know before typing. */
    notice?: string;
    initial: PaymentInput;
    /** The most that the amount can be. */
    roomMinor?: number;
    /** A set-off can leave nothing to pay. */
    showsZero?: boolean;
    /** Above the fields. */
    header?: ReactNode;
    /** A second look at the amount, under its field. */
    amountNotice?: (amountMinor: number) => ReactNode;
    amountReader: FieldReader<number>;
    write: (input: PaymentInput) => Thunk<UndoableOutcome>;
    doneText: (input: PaymentInput) => string;
    onClose: () => void;
    /** Under the fields. It gets the amount, if that can be saved. */
    children: (amountMinor: number | null, leave: Leave) => ReactNode;
}

interface FieldsProps extends Props {
    form: SchemaForm<Record<keyof PaymentInput, string>, PaymentInput>;
    readers: PaymentReaders;
    roomMinor: number;
    saving: Saving;
    isDirty: boolean;
}

// Apart from the form's own component, which react-hook-form draws again as soon as it has opened.
const PaymentFields = memo(function PaymentFields({
    form,
    readers,
    saving,
    isDirty,
    roomMinor,
    onClose,
    ...props
}: FieldsProps): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const amountMinor = readers.amount.read(useWatch({ control: form.control, name: "amountMinor" })).value;
    const paidOn = readers.day.read(useWatch({ control: form.control, name: "paidOn" })).value;
    const fits = amountMinor !== null && !moreThanDueRefusal(amountMinor, roomMinor);
    return (
        <FormSheet
            title={props.title}
            saving={saving}
            isDirty={isDirty}
            onClose={onClose}
            renderFooter={(leave) => props.children(fits ? amountMinor : null, leave)}
        >
            <Text variant="detail" tone="muted" style={{ marginBottom: 12 }}>
                {props.standing}
            </Text>
            {props.header}
            {props.notice ? <FormNotice text={props.notice} /> : null}
            <Field
                control={form.control}
                name="amountMinor"
                kind="number"
                label={t("common.amount")}
                affix={locale.sign}
                reader={readers.amount}
            />
            {amountMinor !== null && props.amountNotice?.(amountMinor)}
            <DateField form={form} name="paidOn" label={t("common.date")} />
            {paidOn !== null && paidOn > today && <FormNotice text={t("payment.inFuture")} />}
            <Field control={form.control} name="note" label={t("common.note")} reader={readers.note} />
        </FormSheet>
    );
});

interface HeldProps extends Props {
    isHeld: boolean;
    onHold: (isHeld: boolean) => void;
}

function PaymentEditor(props: HeldProps): ReactElement {
    const { initial, roomMinor = Infinity, amountReader, onClose, onHold } = props;
    const locale = useLocale();
    const dispatch = useAgreedDispatch();
    const { announce } = useWrite();
    const readers = useMemo(
        () => ({ amount: amountReader, day: dayReader(locale), note: textReader(locale, noteField) }),
        [amountReader, locale]
    );
    const schema = useMemo(() => paymentFormSchema(readers, roomMinor, locale), [readers, roomMinor, locale]);
    const form = useSchemaForm(schema, {
        amountMinor: readers.amount.write(props.showsZero ? initial.amountMinor : initial.amountMinor || null),
        paidOn: readers.day.write(initial.paidOn),
        note: readers.note.write(initial.note),
    });
    const saving = useSaving(
        form,
        async (input) => {
            onHold(true);
            const outcome = await dispatch(props.write(input));
            if (!outcome?.ok) onHold(false);
            return outcome && { ...outcome, input };
        },
        (outcome) => {
            onClose();
            announce(props.doneText(outcome.input), outcome);
        }
    );

    return (
        <PaymentFields
            {...props}
            roomMinor={roomMinor}
            form={form}
            readers={readers}
            saving={saving}
            isDirty={form.formState.isDirty}
        />
    );
}

// A saved payment reaches the store before its sheet closes. The sheet would redraw, and check it against itself.
const HeldWhileSaving = memo(PaymentEditor, (_, { isHeld }) => isHeld);

/** The sheet for a payment, an edit of one, or a transfer. */
export function PaymentForm(props: Props): ReactElement {
    const [isHeld, setIsHeld] = useState(false);
    return <HeldWhileSaving {...props} isHeld={isHeld} onHold={setIsHeld} />;
}

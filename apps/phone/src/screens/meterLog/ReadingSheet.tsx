import {
    type MeterReading,
    meterReadingInputSchema,
    NO_ATTACHMENT_EDITS,
    noteField,
    pointBefore,
    stretchBetween,
} from "@splitter/ledger";
import { dayReader, describeStretch, readingReader, textReader } from "@splitter/locale";
import { deleteMeterReading, saveMeterReading, selectReadingsOfMeter, selectSeries } from "@splitter/state";
import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { AttachmentsField } from "@/components/attachments/AttachmentsField";
import { DateField } from "@/components/form/DateField";
import { Field } from "@/components/form/Field";
import { FormNotice } from "@/components/form/FormNotice";
import { FormSheet } from "@/components/form/FormSheet";
import { typed, typedOrBlank } from "@/components/form/schemaParts";
import { useSaving } from "@/components/form/useSaving";
import { useSchemaForm } from "@/components/form/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { newId } from "@/device/identity";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { useToday } from "@/hooks/today";
import { useAgreedDispatch } from "@/hooks/useAgreedDispatch";
import { useWrite } from "@/hooks/useWrite";

interface Props extends Pick<MeterReading, "householdId" | "categoryId"> {
    unit: string;
    edited: MeterReading | undefined;
    onClose: () => void;
}

export function ReadingSheet({ householdId, categoryId, unit, edited, onClose }: Props): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const today = useToday();
    const dispatch = useAgreedDispatch();
    const { announce, run } = useWrite();
    const series = useLedger((state) => selectSeries(state, householdId, categoryId));
    const readings = useLedger((state) => selectReadingsOfMeter(state, householdId, categoryId));
    const [id] = useState(() => edited?.id ?? newId());
    const [attachments, setAttachments] = useState(NO_ATTACHMENT_EDITS);

    const readers = useMemo(
        () => ({ reading: readingReader(locale, unit), day: dayReader(locale), note: textReader(locale, noteField) }),
        [locale, unit]
    );
    const schema = useMemo(
        () =>
            meterReadingInputSchema.extend({
                reading: typed(readers.reading, locale),
                takenOn: typed(readers.day, locale),
                note: typedOrBlank(readers.note),
            }),
        [readers, locale]
    );
    const form = useSchemaForm(schema, {
        reading: readers.reading.write(edited?.reading),
        takenOn: readers.day.write(edited?.takenOn ?? today),
        note: readers.note.write(edited?.note),
    });
    const reading = readers.reading.read(useWatch({ control: form.control, name: "reading" })).value;
    const takenOn = readers.day.read(useWatch({ control: form.control, name: "takenOn" })).value;
    const from = takenOn ? pointBefore(series, readings, { takenOn, reading: reading ?? Infinity }, edited) : undefined;
    const since = from && takenOn && reading !== null ? stretchBetween(from, { takenOn, reading }) : null;
    // A reading with fewer digits than the last is still being typed, until its field is left.
    const isFinished = form.formState.touchedFields.reading || String(reading).length >= String(from?.reading).length;

    const saving = useSaving(
        form,
        (input) => dispatch(saveMeterReading({ id, householdId, categoryId, input, attachments })),
        (outcome) => {
            onClose();
            announce(t("meter.saved"), outcome);
        }
    );
    function remove(): void {
        onClose();
        void run(deleteMeterReading(id), t("change.readingDeleted"));
    }

    return (
        <FormSheet
            title={t(edited ? "meter.edit" : "meter.add")}
            saving={saving}
            isDirty={form.formState.isDirty || attachments.added.length + attachments.removedIds.length > 0}
            onClose={onClose}
            renderFooter={(leave) =>
                edited && (
                    <Button
                        look="danger"
                        icon="delete-outline"
                        label={t("meter.delete")}
                        onPress={() => leave(remove)}
                    />
                )
            }
        >
            <Field
                control={form.control}
                name="reading"
                kind="number"
                label={t("change.fields.reading")}
                affix={unit}
                reader={readers.reading}
                hint={
                    since && since.use >= 0
                        ? describeStretch(since, unit, locale)
                        : from &&
                          t("meter.last", { reading: locale.quantity(from.reading), day: locale.day(from.takenOn) })
                }
            />
            {since && since.use < 0 && isFinished && <FormNotice text={describeStretch(since, unit, locale)} />}
            <DateField form={form} name="takenOn" label={t("common.date")} />
            {takenOn !== null && takenOn > today && <FormNotice text={t("meter.inFuture")} />}
            <Field control={form.control} name="note" label={t("common.note")} reader={readers.note} />
            <AttachmentsField stored={edited?.attachments ?? []} edits={attachments} onChange={setAttachments} />
        </FormSheet>
    );
}

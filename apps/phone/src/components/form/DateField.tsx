import type { Day } from "@splitter/ledger";
import { dayReader, type FieldReader } from "@splitter/locale";
import { createElement, memo, type ReactElement, useMemo, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Keyboard } from "react-native";
import { IconAction } from "@/components/ui/Button";
import { actOnce } from "@/device/taps";
import { useLocale } from "@/hooks/locale";
import { useToday } from "@/hooks/today";
import type * as calendar from "./CalendarDialog";
import { Field, type FieldProps } from "./Field";
import type { SchemaForm } from "./useSchemaForm";

interface Props<Values extends FieldValues, Parsed> extends Pick<FieldProps<Values, Parsed>, "name" | "label"> {
    form: SchemaForm<Values, Parsed>;
    /** The one that the form's schema uses, if a missing year comes from its other dates and not from today. */
    reader?: FieldReader<Day>;
}

/** On first use, so that a launch does not run the calendar's library. */
const CalendarDialog: typeof calendar.CalendarDialog = (props) =>
    createElement(require("./CalendarDialog").CalendarDialog, props);

function TypedOrPickedDate<Values extends FieldValues, Parsed>({
    form,
    reader: formReader,
    ...props
}: Props<Values, Parsed>): ReactElement {
    const locale = useLocale();
    const today = useToday();
    const reader = useMemo(() => formReader ?? dayReader(locale), [formReader, locale]);
    const [shownDay, setShownDay] = useState<Day | null>(null);
    function open(): void {
        Keyboard.dismiss();
        setShownDay(reader.read(form.getValues(props.name)).value ?? today);
    }
    function pick(day: Day): void {
        actOnce();
        form.setValue(props.name, reader.write(day) as never, { shouldDirty: true });
        setShownDay(null);
    }
    return (
        <>
            <Field
                {...props}
                control={form.control}
                kind="date"
                reader={reader}
                trailing={
                    <IconAction
                        icon="calendar"
                        label={locale.t("calendar.pick", { label: props.label })}
                        onPress={open}
                    />
                }
            />
            {shownDay && (
                <CalendarDialog title={props.label} day={shownDay} onPick={pick} onDismiss={() => setShownDay(null)} />
            )}
        </>
    );
}

export const DateField = memo(TypedOrPickedDate) as typeof TypedOrPickedDate;

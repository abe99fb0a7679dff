import { firstRepeatedName } from "@splitter/ledger";
import type { FieldReader } from "@splitter/locale";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { Field } from "@/components/form/Field";
import { FormNotice } from "@/components/form/FormNotice";
import { useLocale } from "@/hooks/locale";
import type { HouseholdControl } from "./householdFormSchema";

interface Props {
    control: HouseholdControl;
    reader: FieldReader<string>;
    focus: (index: number) => void;
}

/** Typing in the last field adds a blank one, so a member costs no tap of its own. */
export function MemberNameFields({ control, reader, focus }: Props): ReactElement {
    const { t } = useLocale();
    const { fields, append } = useFieldArray({ control, name: "members" });
    const repeated = firstRepeatedName(
        useWatch({ control, name: "members" }).flatMap(({ name }) => reader.read(name).value ?? [])
    );
    const last = fields.length - 1;
    return (
        <>
            {fields.map(({ id }, index) => (
                <Field
                    key={id}
                    control={control}
                    name={`members.${index}.name`}
                    label={t("member.numbered", { number: index + 1 })}
                    reader={reader}
                    onNext={index === last ? undefined : () => focus(index + 1)}
                    hint={index === last ? t("household.membersHint") : undefined}
                    onTyped={index === last ? () => append({ name: "" }, { shouldFocus: false }) : undefined}
                />
            ))}
            {repeated ? <FormNotice text={t("member.namesake", { name: repeated })} /> : null}
        </>
    );
}

import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useQuestions } from "@/components/ui/Questions";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { GUTTER } from "@/theme";
import { type BillForm, useValues } from "./useBillForm";
import type { BillSetting } from "./values";

export const PayerRow = memo(function PayerRow({
    billForm,
    setting: { members, edited },
}: {
    billForm: BillForm;
    setting: BillSetting;
}): ReactElement {
    const { t } = useLocale();
    const { ask } = useQuestions();
    const { payerId } = useValues(billForm, ["payerId"]);
    const answers = [
        { value: null, label: t("payer.nobody") },
        ...members
            .filter(({ id, archived }) => !archived || id === edited?.payerId)
            .map(({ id, name }) => ({ value: id, label: name })),
    ];
    async function choose(): Promise<void> {
        const answer = await ask<string | null>({ title: t("payer.title"), answers, form: { chosen: payerId } });
        if (answer) billForm.change({ payerId: answer.value });
    }
    return (
        <View style={styles.row}>
            <Row
                leading={<Icon name="account-cash-outline" />}
                title={t("payer.title")}
                detail={answers.find(({ value }) => value === payerId)?.label}
                onPress={choose}
            />
        </View>
    );
});

const styles = StyleSheet.create({ row: { marginHorizontal: -GUTTER, marginTop: -12, marginBottom: 4 } });

import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { layout } from "@/components/ui/layout";
import { useLocale } from "@/hooks/locale";
import { useNames } from "@/hooks/names";

interface Props {
    creditors: (string | null)[];
    chosenId: string | null;
    onChoose: (id: string | null) => void;
}

export function CreditorChips({ creditors, chosenId, onChoose }: Props): ReactElement {
    const { t } = useLocale();
    const names = useNames();
    return (
        <View
            role="radiogroup"
            aria-label={t("transfer.paidTo")}
            style={[layout.wrap, { rowGap: 0, marginTop: -8, marginBottom: 4 }]}
        >
            {creditors.map((id) => (
                <Chip
                    key={id}
                    label={t("transfer.to", { name: id ? names.member(id) : t("payer.household") })}
                    active={id === chosenId}
                    onPress={() => onChoose(id)}
                />
            ))}
        </View>
    );
}

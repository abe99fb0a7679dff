import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/locale";

interface Props {
    page: number;
    columnsAfter: number;
    onTurn: (page: number) => void;
}

export function SpendingPager({ page, columnsAfter, onTurn }: Props): ReactElement {
    const { t } = useLocale();
    return (
        <View style={layout.spread}>
            {page > 0 && (
                <Tappable repeats style={layout.line} onPress={() => onTurn(page - 1)}>
                    <Icon name="chevron-left" tone="accent" />
                    <Text variant="label" tone="accent">
                        {t("columnPages.earlier")}
                    </Text>
                </Tappable>
            )}
            {columnsAfter > 0 && (
                <Tappable repeats style={[layout.line, { marginLeft: "auto" }]} onPress={() => onTurn(page + 1)}>
                    <Text variant="label" tone="accent">
                        {t("columnPages.later", { hidden: columnsAfter })}
                    </Text>
                    <Icon name="chevron-right" tone="accent" />
                </Tappable>
            )}
        </View>
    );
}

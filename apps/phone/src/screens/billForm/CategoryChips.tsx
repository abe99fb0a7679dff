import { useNavigation } from "@react-navigation/native";
import { type Category, findById } from "@splitter/ledger";
import { memo, type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Icon, isIconName } from "@/components/ui/Icon";
import { useLocale } from "@/hooks/locale";

interface Props {
    categories: Category[];
    chosenId: string;
    onChoose: (id: string) => void;
}

export const CategoryChips = memo(function CategoryChips({ categories, chosenId, onChoose }: Props): ReactElement {
    const locale = useLocale();
    const navigation = useNavigation();
    const beforeAdding = useRef<Category[] | null>(null);
    useEffect(() => {
        const added = categories.find(({ id }) => beforeAdding.current && !findById(beforeAdding.current, id));
        if (!added) return;
        beforeAdding.current = null;
        onChoose(added.id);
    }, [categories, onChoose]);
    function add(): void {
        beforeAdding.current = categories;
        navigation.navigate("CategoryForm");
    }
    return (
        <View role="radiogroup" aria-label={locale.t("common.category")} style={styles.chips}>
            {categories.map(({ id, icon, color, ...category }) => (
                <Chip
                    key={id}
                    label={locale.categoryName(category)}
                    icon={
                        id !== chosenId && isIconName(icon) ? <Icon name={icon} size={18} color={color} /> : undefined
                    }
                    active={id === chosenId}
                    onPress={() => onChoose(id)}
                />
            ))}
            <Chip
                acts
                label={locale.t("billForm.newCategory")}
                icon={<Icon name="plus" size={18} />}
                active={false}
                onPress={add}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: -8, marginBottom: 4 },
});

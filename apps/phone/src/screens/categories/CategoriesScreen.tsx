import type { Category } from "@splitter/ledger";
import { joinFacts } from "@splitter/locale";
import { archiveCategory, selectCategories } from "@splitter/state";
import type { ReactElement } from "react";
import { AddButton } from "@/components/ui/AddButton";
import { IconAction } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollPage } from "@/components/ui/layout";
import { Row } from "@/components/ui/Row";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { CategoryBadge } from "@/components/bills/Badges";
import { useRecordMenu } from "@/hooks/useRecordMenu";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";

export function CategoriesScreen({ navigation }: ScreenProps<"Categories">): ReactElement {
    const locale = useLocale();
    const { t } = locale;
    const categories = useLedger(selectCategories);
    const openMenu = useRecordMenu();

    function rowOf(category: Category): ReactElement {
        const { id, archived, unit } = category;
        const name = locale.categoryName(category);
        const edit = (): void => navigation.navigate("CategoryForm", { categoryId: id });
        const manage = (): unknown =>
            openMenu({
                name,
                archived,
                identity: { categoryId: id },
                deleteQuestion: t("category.deleteQuestion", { name }),
                edit,
                setArchived: (value) => archiveCategory(id, value),
            });
        return (
            <Row
                key={id}
                leading={<CategoryBadge category={category} />}
                title={name}
                detail={joinFacts(archived && t("common.archived"), unit || t("category.noUnit"))}
                actions={<IconAction icon="dots-vertical" label={t("common.actions", { name })} onPress={manage} />}
                onPress={edit}
            />
        );
    }

    return (
        <Screen title={t("category.title")}>
            <ScrollPage>
                {categories.length > 0 ? (
                    categories.map(rowOf)
                ) : (
                    <EmptyState icon="shape-outline" title={t("category.emptyText")} />
                )}
            </ScrollPage>
            <AddButton label={t("category.add")} onPress={() => navigation.navigate("CategoryForm")} />
        </Screen>
    );
}

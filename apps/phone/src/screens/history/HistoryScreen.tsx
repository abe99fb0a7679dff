import { selectHousehold } from "@splitter/state";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { IconAction } from "@/components/ui/Button";
import { ChipRow } from "@/components/ui/Chip";
import { TabStrip } from "@/components/ui/Segments";
import { useLocale } from "@/hooks/locale";
import { useLedger } from "@/hooks/store";
import { WithHistory } from "@/components/bills/Loading";
import { usePickedPeriod } from "@/components/bills/PeriodChooser";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { filterIn, textIn, useAddressedSearch } from "./addressedSearch";
import { ChangesView } from "./ChangesView";
import { EntriesView } from "./EntriesView";
import { type Filter, FilterChips, HouseholdChip } from "./FilterChips";
import { MetersView } from "./MetersView";
import { SearchBar } from "./SearchBar";
import { SpendingView } from "./SpendingView";

const VIEWS = ["entries", "spending", "meters", "changes"] as const;

export function HistoryScreen({ route, navigation }: ScreenProps<"History">): ReactElement {
    const { t } = useLocale();
    const [view, setView] = useState<(typeof VIEWS)[number]>("entries");
    const [filter, setFilter] = useState<Filter>(() => filterIn(route));
    // Kept here, as the views are unmounted while another household's history is read.
    const period = usePickedPeriod();
    const [text, setText] = useState<string | null>(() => textIn(route) ?? null);
    useAddressedSearch({ route, navigation }, filter, text);

    const { householdId } = filter;
    const household = useLedger((state) => selectHousehold(state, householdId));

    const narrow = useCallback((patch: Filter) => setFilter((current) => ({ ...current, ...patch })), []);
    const clear = useCallback(() => {
        setFilter((current) => ({ householdId: current.householdId }));
        setText((current) => current && "");
    }, []);
    // Anything narrower is a question, which half a history must not answer.
    const listsEverything = view === "entries" && !text && !Object.values({ ...filter, householdId: "" }).some(Boolean);

    const closeSearch = useCallback(() => setText(null), []);
    function search(): void {
        setView("entries");
        setText("");
    }
    const tabs = useMemo(
        () => (
            <TabStrip
                label={t("history.title")}
                options={VIEWS.map((value) => ({ value, label: t(`history.${value}`) }))}
                value={view}
                onChange={setView}
            />
        ),
        [t, view]
    );
    const actions = (
        <>
            <IconAction icon="magnify" label={t("history.search")} onPress={search} />
            <IconAction
                icon="file-document-outline"
                label={t("report.title")}
                onPress={() => navigation.navigate("Report", householdId ? { householdId } : undefined)}
            />
        </>
    );
    const bar = text === null ? undefined : <SearchBar text={text} onChange={setText} onClose={closeSearch} />;
    return (
        <Screen title={t("history.title")} subtitle={household?.name} actions={actions} bar={bar}>
            {!bar && tabs}
            <WithHistory householdId={householdId} latestWillDo={listsEverything}>
                {view === "entries" ? (
                    <FilterChips filter={filter} onChange={narrow} />
                ) : (
                    <ChipRow>
                        <HouseholdChip filter={filter} onChange={narrow} />
                    </ChipRow>
                )}

                {view === "entries" && <EntriesView filter={filter} text={text ?? ""} onClear={clear} />}
                {view === "spending" && <SpendingView householdId={householdId} period={period} />}
                {view === "meters" && <MetersView householdId={householdId} />}
                {view === "changes" && <ChangesView householdId={householdId} />}
            </WithHistory>
        </Screen>
    );
}

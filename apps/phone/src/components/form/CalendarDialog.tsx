import { type Day, LIMITS } from "@splitter/ledger";
import { localDay, localTime, translator } from "@splitter/locale";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/hooks/locale";
import { Dialog } from "@/components/ui/Dialog";
import { type AppTheme, flatOnDialog } from "@/theme";

// Only the calendar is used, and these two are all of its own words that it shows.
for (const language of ["en", "vi"]) {
    const t = translator.getFixedT(language);
    registerTranslation(language, { ...en, previous: t("calendar.previous"), next: t("calendar.next") });
}

/** Midnight does not exist on some days in some zones. */
const NOON = 12;
const MONDAY = 2;
/** The month's name and the weekdays, then six weeks. */
const CALENDAR_HEIGHT = 112 + 6 * 52;

interface Props {
    title: string;
    day: Day;
    onPick: (day: Day) => void;
    onDismiss: () => void;
}

export function CalendarDialog({ title, day, onPick, onDismiss }: Props): ReactElement {
    const { t, language, firstWeekday } = useLocale();
    const theme = useTheme<AppTheme>();
    const calendarTheme = useMemo(() => flatOnDialog(theme), [theme]);
    return (
        <Dialog
            scrollsItself
            title={title}
            onDismiss={onDismiss}
            actions={<Button label={t("common.cancel")} onPress={onDismiss} />}
        >
            <View style={styles.calendar}>
                <ThemeProvider theme={calendarTheme}>
                    <Calendar
                        mode="single"
                        locale={language}
                        // The calendar starts on no other day than Sunday or Monday.
                        startWeekOnMonday={firstWeekday === MONDAY}
                        startYear={LIMITS.firstYear}
                        endYear={LIMITS.lastYear}
                        date={localTime(day, NOON)}
                        onChange={({ date }) => date && onPick(localDay(date))}
                    />
                </ThemeProvider>
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({ calendar: { height: CALENDAR_HEIGHT, flexShrink: 1, marginHorizontal: -24 } });

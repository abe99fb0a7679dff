import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Day, HistoryFilter } from "@splitter/ledger";

export type HouseholdTabs = { Bills: undefined; Members: undefined; Stats: undefined };

export type Routes = {
    Home: undefined;
    HouseholdForm: { householdId?: string } | undefined;
    Household: { householdId: string } & NavigatorScreenParams<HouseholdTabs>;
    MemberForm: { householdId: string; memberId?: string };
    Statement: { memberId: string };
    /** Edits `billId`, continues from `afterBillId`, or else starts a bill in the current cycle. */
    BillForm: { householdId: string; billId?: string; afterBillId?: string; skipThrough?: Day; categoryId?: string };
    /** `justAdded` makes it offer the next bill to enter. */
    Bill: { billId: string; justAdded?: "yes" };
    History: (HistoryFilter & { householdId?: string }) | undefined;
    Import: { householdId: string };
    MeterLog: { householdId: string; categoryId: string };
    Report: { householdId?: string } | undefined;
    Settings: undefined;
    Categories: undefined;
    CategoryForm: { categoryId?: string } | undefined;
    Backup: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}

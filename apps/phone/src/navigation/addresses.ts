import { getPathFromState, type LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { Routes } from "./routes";

/** The browser version's addresses. On a phone no other app can open a screen. */
export const addresses: LinkingOptions<Routes> = {
    enabled: Platform.OS === "web",
    prefixes: [],
    // A bill has one address, however it was reached.
    getPathFromState: (state, options) => getPathFromState(state, options).replace("?justAdded=yes", ""),
    config: {
        initialRouteName: "Home",
        screens: {
            Home: "",
            HouseholdForm: "household-form",
            Household: {
                path: "households/:householdId",
                screens: { Bills: "bills", Members: "members", Stats: "stats" },
            },
            MemberForm: "households/:householdId/member-form",
            BillForm: "households/:householdId/bill-form",
            Import: "households/:householdId/import",
            MeterLog: "households/:householdId/meters/:categoryId",
            Statement: "members/:memberId",
            Bill: "bills/:billId",
            History: "history",
            Report: "report",
            Settings: "settings",
            Categories: "settings/categories",
            CategoryForm: "settings/category-form",
            Backup: "settings/backup",
        },
    },
};

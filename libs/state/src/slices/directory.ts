import { createEntityAdapter, createReducer } from "@reduxjs/toolkit";
import type { Category, Household, Member } from "@splitter/ledger";
import { ledgerOpened, writesCommitted } from "./events";

export const householdTable = createEntityAdapter<Household>();
export const memberTable = createEntityAdapter<Member>();
export const categoryTable = createEntityAdapter<Category>();

const empty = {
    households: householdTable.getInitialState(),
    members: memberTable.getInitialState(),
    categories: categoryTable.getInitialState(),
};

export const directory = createReducer(empty, (builder) => {
    builder.addCase(ledgerOpened, (state, { payload }) => {
        householdTable.setAll(state.households, payload.directory.households);
        memberTable.setAll(state.members, payload.directory.members);
        categoryTable.setAll(state.categories, payload.directory.categories);
    });
    builder.addCase(writesCommitted, (state, { payload }) => {
        const { households = [], members = [], categories = [] } = payload.deleted ?? {};
        const homeless = Object.values(state.members.entities)
            .filter((member) => households.includes(member.householdId))
            .map((member) => member.id);
        householdTable.removeMany(state.households, households);
        memberTable.removeMany(state.members, [...members, ...homeless]);
        categoryTable.removeMany(state.categories, categories);
        householdTable.setMany(state.households, payload.households ?? []);
        memberTable.setMany(state.members, payload.members ?? []);
        categoryTable.setMany(state.categories, payload.categories ?? []);
    });
});

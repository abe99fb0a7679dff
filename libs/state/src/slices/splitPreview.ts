import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SplitMethod, SplitPart } from "@splitter/ledger";

/** The bill form's split, as far as it can be read. What is typed stays with the form. */
export interface SplitDraft {
    amountMinor: number | null;
    splitMethod: SplitMethod;
    parts: SplitPart[];
}

const slice = createSlice({
    name: "splitPreview",
    initialState: null as SplitDraft | null,
    reducers: { splitDrafted: (_, action: PayloadAction<SplitDraft | null>) => action.payload },
});

export const splitPreview = slice.reducer;
export const { splitDrafted } = slice.actions;

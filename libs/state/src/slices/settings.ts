import { createReducer } from "@reduxjs/toolkit";
import { defaultSettings } from "@splitter/ledger";
import { ledgerOpened, writesCommitted } from "./events";

export const settings = createReducer(defaultSettings({ currencyCode: "USD", currencyDecimals: 2 }), (builder) => {
    builder.addCase(ledgerOpened, (_, { payload }) => payload.settings);
    builder.addCase(writesCommitted, (state, { payload }) => payload.settings ?? state);
});

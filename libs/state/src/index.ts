export * from "./historySelectors";
export * from "./selectors";
export { type SplitDraft, splitDrafted } from "./slices/splitPreview";
export * from "./store";
export * from "./thunks/backup";
export * from "./thunks/bills";
export * from "./thunks/changes";
export * from "./thunks/directory";
export * from "./thunks/loading";

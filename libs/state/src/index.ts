export * from "./historySelectors";
export * from "./selectors";
export { type SplitSketch, splitSketched } from "./slices/splitPreview";
export * from "./store";
export * from "./thunks/backup";
export * from "./thunks/bills";
export * from "./thunks/directory";
export * from "./thunks/loading";

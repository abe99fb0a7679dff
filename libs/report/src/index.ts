export { billsToReport, householdReport } from "./householdReport";
export type { PrintableDocument } from "./page";
export { statementReport } from "./statementReport";

export * from "./builders";
export * from "./seededHistory";
export * from "./attachedFiles";
export * from "./paidByTransfers";

export * from "./builders";
export * from "./seededHistory";

// Money is in whole minor units, percentages in hundredths and readings in thousandths.

export * from "./bill";
export * from "./category";
export * from "./change";
export * from "./household";
export * from "./member";
export * from "./payment";
export * from "./settings";
export * from "./share";
export type * from "./snapshot";
export type * from "./time";
export * from "./readings";
export * from "./working";
export * from "./credit";
export * from "./attachment";
export * from "./meterReading";

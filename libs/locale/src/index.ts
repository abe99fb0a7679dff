export * from "./billWords";
export * from "./changeWords";
export * from "./currencies";
export { localDay, localTime } from "./dates";
export * from "./fieldReaders";
export * from "./locale";
export { describeFault, describeRefusal } from "./refusals";
export * from "./translator";

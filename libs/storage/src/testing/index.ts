export { createMemoryRepository } from "./memoryRepository";
export { openNodeDriver } from "./nodeDriver";
export { damageIn, isCommit, withFaults } from "./faults";
export { nodeFiles } from "./nodeFiles";
export { readWithFiles } from "./readWithFiles";

export { createMemoryRepository } from "./memoryRepository";
export { openNodeDriver } from "./nodeDriver";
export { damageIn, withFaults } from "./faults";
export { nodeFiles } from "./nodeFiles";
export { readWithFiles } from "./readWithFiles";

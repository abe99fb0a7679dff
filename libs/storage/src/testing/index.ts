export { createMemoryRepository } from "./memoryRepository";
export { openNodeDriver } from "./nodeDriver";

import { defineConfig } from "vitest/config";

export default defineConfig({
    test: { root: "..", include: ["libs/*/src/**/*.spec.ts"], testTimeout: 120_000 },
});

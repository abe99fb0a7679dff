import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE_SIZE } from "./browser/support/chromium";

export default defineConfig({
    testDir: "browser",
    fullyParallel: true,
    forbidOnly: Boolean(process.env["CI"]),
    // Not "75%", which counts cores that this process may not use.
    workers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
    reporter: "list",
    timeout: 180_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: chromiumOptions(),
        viewport: PHONE_SIZE,
        locale: "en-US",
        timezoneId: "America/Los_Angeles",
        actionTimeout: 30_000,
    },
});

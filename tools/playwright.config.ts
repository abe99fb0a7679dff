import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE_SIZE } from "./browser/support/chromium";

export default defineConfig({
    testDir: "browser",
    fullyParallel: true,
    forbidOnly: Boolean(process.env["CI"]),
    workers: "75%",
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

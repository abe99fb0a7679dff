import { fileURLToPath } from "node:url";
import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const SITE_FOLDER = fileURLToPath(new URL("../../../dist/web", import.meta.url));
export const PHONE_SIZE = { width: 390, height: 844 };

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumOptions(): LaunchOptions {
    const found = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    const executablePath = process.env["CHROMIUM"] ?? found;
    if (!executablePath) throw new Error("Put Chromium on PATH, or set CHROMIUM to its path.");
    return { executablePath, args: ["--disable-quic", "--disable-sync"] };
}

import type { AddressInfo } from "node:net";
import { test as base, expect } from "@playwright/test";
import { serveSite } from "@splitter/launcher";
import { watchAddress } from "./address";
import { SITE_FOLDER } from "./chromium";
import { Keeper } from "./Keeper";

/** 10 March 2025 in every zone that the tests use. */
const NOW = new Date("2025-03-10T12:00:00Z");

/** Every test fails on a request to another origin, and on any console error. */
export const test = base.extend<{ keeper: Keeper; realClock: boolean }, { origin: string }>({
    origin: [
        // oxlint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find the fixtures needed
        async ({}, provide) => {
            const server = await serveSite(SITE_FOLDER, 0);
            await provide(`http://localhost:${(server.address() as AddressInfo).port}`);
            server.close();
        },
        { scope: "worker" },
    ],
    baseURL: ({ origin }, provide) => provide(origin),
    // Playwright's clock also replaces each event's own time with the time at which it is read.
    realClock: [false, { option: true }],
    keeper: [
        async ({ context, page, origin, realClock }, provide) => {
            const faults: string[] = [];
            context.on("request", (request) => {
                const url = new URL(request.url());
                if (url.protocol !== "data:" && url.origin !== origin) faults.push(`Request to ${url.href}`);
            });
            context.on("console", (message) => void (message.type() === "error" && faults.push(message.text())));
            context.on("weberror", (fault) => faults.push(String(fault.error())));
            if (!realClock) await context.clock.setSystemTime(NOW);
            await watchAddress(context);
            await provide(new Keeper(page));
            expect(faults).toEqual([]);
        },
        { auto: true },
    ],
});

export { expect };

#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { serveSite } from "./serveSite";

// A browser keeps data by address, so on another port the app would look empty.
const PORT = 47_310;

try {
    await serveSite(fileURLToPath(new URL("web", import.meta.url)), PORT);
    console.log(`Bill Splitter is at http://localhost:${PORT}. Press Ctrl+C to stop.`);
} catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    console.error(`Port ${PORT} is in use. If Bill Splitter is already running, open http://localhost:${PORT}.`);
    process.exitCode = 1;
}

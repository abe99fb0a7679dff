import { existsSync, mkdirSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import { openNodeDriver, withFaults } from "@splitter/storage/testing";
import { Platform } from "react-native";
import { cachedFile, downloadedFile, File } from "./fileSystem";
import { phone } from "./phone";

// The smaller Expo modules. Each fails in the ways that its native code does.

function statementOf(driver, sql) {
    let rows;
    return {
        async executeAsync(parameters) {
            rows = undefined;
            rows = await driver.query(sql, parameters);
            return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
            if (!rows) throw new Error("Error finalizing statement");
        },
    };
}

export const sqlite = {
    get defaultDatabaseDirectory() {
        return join(phone.root, "SQLite");
    },
    async openDatabaseAsync(name) {
        mkdirSync(sqlite.defaultDatabaseDirectory, { recursive: true });
        const driver = withFaults(openNodeDriver(join(sqlite.defaultDatabaseDirectory, name)));
        phone.drivers.push(driver);
        phone.openDatabases.add(name);
        return {
            prepareAsync: async (sql) => statementOf(driver, sql),
            execAsync: (script) => driver.run(script),
            isInTransactionAsync: driver.inTransaction,
            closeAsync: () => driver.close().then(() => phone.openDatabases.delete(name)),
        };
    },
    async deleteDatabaseAsync(name) {
        const path = join(sqlite.defaultDatabaseDirectory, name);
        if (phone.openDatabases.has(name))
            throw new Error(`Unable to delete database '${path}' that is currently open.`);
        if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
        rmSync(path);
    },
};

export const authentication = {
    SecurityLevel: { NONE: 0 },
    isEnrolledAsync: async () => phone.securityLevel > 1,
    getEnrolledLevelAsync: async () => phone.securityLevel,
    async authenticateAsync(options) {
        if (phone.securityLevel === 0) return { success: false, error: "passcode_not_set" };
        if (phone.securityLevel === 1 && options.disableDeviceFallback)
            return { success: false, error: "not_enrolled" };
        if (phone.prompts.length > 0) return { success: false, error: "app_cancel" };
        return new Promise((resolve, reject) => phone.prompts.push({ resolve, reject }));
    },
};

const onlyOn = (platform, hidden) => async () => {
    if (Platform.OS !== platform) throw new Error(`Not for ${Platform.OS}`);
    if (platform === "android" && !phone.hasActivity) throw new Error("The current activity is no longer available");
    phone.hiddenInSwitcher = hidden;
};
export const screenCapture = {
    enableAppSwitcherProtectionAsync: onlyOn("ios", true),
    disableAppSwitcherProtectionAsync: onlyOn("ios", false),
    async preventScreenCaptureAsync(tag = "default") {
        if (phone.captureTags.has(tag)) return;
        phone.captureTags.add(tag);
        await onlyOn("android", true)().catch((error) => {
            phone.captureTags.delete(tag);
            throw error;
        });
    },
    async allowScreenCaptureAsync(tag = "default") {
        phone.captureTags.delete(tag);
        if (phone.captureTags.size === 0) await onlyOn("android", false)();
    },
};

let sheetIsOpen = false;
export const sharing = {
    async shareAsync(uri, { mimeType }) {
        if (sheetIsOpen || phone.shareFails) throw new Error("Another share request is being processed now.");
        sheetIsOpen = true;
        const file = new File(uri);
        phone.shared.push({ name: basename(file.path), mimeType, text: await file.text() });
        await new Promise((resolve) => setTimeout(resolve, 5));
        sheetIsOpen = false;
    },
};

/** The "PDF" holds the HTML, so that a test can read what was printed. */
export const print = {
    printToFileAsync: async ({ html, base64 }) => ({
        uri: cachedFile("Print", `${Math.random()}.pdf`, html),
        base64: base64 ? Buffer.from(html).toString("base64") : undefined,
    }),
};

export const documentPicker = {
    async getDocumentAsync({ type, copyToCacheDirectory = true }) {
        // Android labels JSON as a byte stream, and greys it out in a picker that asks for JSON.
        if (phone.pickedText === null || type !== "*/*") return { canceled: true, assets: null };
        const name = "picked.json";
        const original = downloadedFile(name, phone.pickedText);
        // iOS never gives out the original.
        const copies = copyToCacheDirectory || Platform.OS === "ios";
        const uri = copies ? cachedFile("DocumentPicker", `${Math.random()}.json`, phone.pickedText) : original;
        return { canceled: false, assets: [{ name, uri }] };
    },
};

export const localization = {
    getLocales: () => [phone.locale],
    useLocales: () => [phone.locale],
    useCalendars: () => [phone.calendar],
};
export const linking = { openSettings: async () => phone.settingsOpened++ };
export const noCloudBackup = Platform.OS === "ios" ? { exclude: (path) => phone.excludedFromCloud.push(path) } : null;

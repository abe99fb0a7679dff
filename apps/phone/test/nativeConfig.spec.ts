import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const cwd = join(__dirname, "..");

function expoJson(bin, args, variant = "") {
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", APP_VARIANT: variant };
    return JSON.parse(
        execFileSync(process.execPath, [require.resolve(`expo/bin/${bin}`), ...args, "--json"], { cwd, env })
    );
}
const nativeConfig = (variant?) => expoJson("cli", ["config", "--type", "introspect"], variant)["_internal"].modResults;

/** The Android source folders of every native module that a build links. */
function linkedAndroidFolders() {
    const { modules } = expoJson("autolinking", ["resolve", "--platform", "android"]);
    const { dependencies } = expoJson("autolinking", ["react-native-config", "--platform", "android"]);
    return [
        ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ];
}

function permissionsOf({ android }) {
    const declared = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
    const blocked = new Set(
        declared.filter((entry) => entry["tools:node"] === "remove").map((entry) => entry["android:name"])
    );
    const merged = linkedAndroidFolders()
        .map((folder) => join(folder, "src/main/AndroidManifest.xml"))
        .filter((path) => existsSync(path))
        .flatMap((path) =>
            [...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
                ([, name]) => name
            )
        );
    const all = new Set([...declared.map((entry) => entry["android:name"]), ...merged]);
    return [...all].filter((name) => !blocked.has(name)).map((name) => name.replace("android.permission.", ""));
}

describe("a release build", () => {
    const config = nativeConfig();

    test("has on Android only the permissions that the camera, the lock and the reminders use, and no cloud backup", () => {
        expect(permissionsOf(config).sort()).toEqual([
            "CAMERA",
            "DETECT_SCREEN_CAPTURE",
            "POST_NOTIFICATIONS",
            "RECEIVE_BOOT_COMPLETED",
            "USE_BIOMETRIC",
            "USE_FINGERPRINT",
            "VIBRATE",
        ]);
        expect(config.android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
    });

    test("has on iOS no entitlement, no background mode and no update service, and asks only for the camera and Face ID, in both languages", () => {
        const { entitlements, infoPlist, expoPlist } = config.ios;
        expect(entitlements).toEqual({});
        expect(infoPlist.UIBackgroundModes).toBeUndefined();
        expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
        expect(expoPlist.EXUpdatesEnabled).toBe(false);
        for (const texts of [infoPlist, require("../languages/en.json").ios, require("../languages/vi.json").ios]) {
            const reasons = Object.keys(texts).filter((key) => key.endsWith("UsageDescription"));
            expect(reasons.sort()).toEqual(["NSCameraUsageDescription", "NSFaceIDUsageDescription"]);
        }
    });

    test("leaves Android's phone-to-phone transfer on, which only extraction rules turn off", () => {
        expect(config.android.manifest.manifest.application[0].$).not.toHaveProperty("android:dataExtractionRules");
    });

    test("has on iOS the scene manifest that it needs to start", () => {
        expect(config.ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
            UIApplicationSupportsMultipleScenes: false,
            UISceneConfigurations: {
                UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
            },
        });
    });

    test("holds phones upright, and lets an iPad turn", () => {
        const { infoPlist } = config.ios;
        const [mainActivity] = config.android.manifest.manifest.application[0].activity;
        expect(mainActivity.$["android:screenOrientation"]).toBe("portrait");
        expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
            "UIInterfaceOrientationPortrait",
            "UIInterfaceOrientationPortraitUpsideDown",
        ]);
        expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
    });

    test("links on iOS the module that keeps the database out of iCloud", () => {
        const { modules } = expoJson("autolinking", ["resolve", "--platform", "apple"]);
        expect(JSON.stringify(modules.find(({ packageName }) => packageName === "no-cloud-backup"))).toContain(
            "NoCloudBackupModule"
        );
    });
});

test("a development build keeps the network, which it loads its code over", () => {
    expect(permissionsOf(nativeConfig("development"))).toContain("INTERNET");
});

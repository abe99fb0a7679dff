import type { ExpoConfig } from "expo/config";

const APP_ID = "app.billsplitter.household";
const BLUE = "#1976D2";

// A development build loads its code from the computer. Every other build is a release and gets no network.
const isDevelopment = process.env["APP_VARIANT"] === "development";

const UNUSED_PERMISSIONS = [
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.READ_MEDIA_IMAGES",
    // Firebase Messaging and Install Referrer come with expo-notifications, which is used for local reminders only.
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.WAKE_LOCK",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    // So does ShortcutBadger. The app sets no badge.
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
    name: "Bill Splitter",
    slug: "bill-splitter",
    version: "1.1.0",
    platforms: ["ios", "android", "web"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    updates: { enabled: false },
    locales: { en: "./languages/en.json", vi: "./languages/vi.json" },
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: "./assets/mark.png",
            monochromeImage: "./assets/mark.png",
            backgroundColor: BLUE,
        },
        blockedPermissions: isDevelopment ? [] : ["android.permission.INTERNET", ...UNUSED_PERMISSIONS],
    },
    web: { output: "single", favicon: "./assets/icon.png", themeColor: BLUE },
    plugins: [
        // Plugins apply in reverse, so this one must stand before expo-notifications.
        "./plugins/withoutPushEntitlement",
        ["expo-notifications", { icon: "./assets/notification.png", color: BLUE }],
        // Built with Xcode 27, an app without a scene manifest does not start.
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        // The system's photo picker needs no access to the library.
        [
            "expo-image-picker",
            {
                cameraPermission: "The camera photographs your bills and meters.",
                microphonePermission: false,
                photosPermission: false,
            },
        ],
        ["expo-local-authentication", { faceIDPermission: "Face ID unlocks your bills." }],
        ["expo-localization", { supportedLocales: ["en", "vi"] }],
        ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BLUE }],
    ],
};

export default config;

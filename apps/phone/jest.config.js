const UNCOMPILED = [
    "\\.pnpm",
    "(jest-)?react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "@shopify/flash-list",
    "@reduxjs",
    "immer",
    "react-redux",
    "react-error-boundary",
    "color",
    "d3-",
    "internmap",
    "i18next",
    "@hookform",
    "@exodus",
    "country-to-currency",
];

const onPlatform = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/*.spec.ts?(x)"],
    testPathIgnorePatterns: ["nativeConfig"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    resolver: "./test/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["./test/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
        `/node_modules/(?!(${UNCOMPILED.join("|")}))`,
        "/react-native-worklets/plugin/",
        "/@react-native/babel-preset/",
    ],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        onPlatform("ios"),
        onPlatform("android"),
        { displayName: "config", testMatch: ["<rootDir>/test/nativeConfig.spec.ts"] },
    ],
};

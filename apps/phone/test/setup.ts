import { rmSync } from "node:fs";
import { phone, resetPhone } from "./fakes/phone";

// Node has what Hermes lacks, and would hide its absence.
for (const name of [
    "PluralRules",
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "Segmenter",
    "supportedValuesOf",
]) {
    delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
for (const name of ["toSorted", "toReversed", "toSpliced"]) delete Array.prototype[name];

// Seeing Node's Buffer, it would take Expo's TextDecoder for Node's.
jest.mock("../../../libs/ledger/src/core/decodeText", () => {
    const { Buffer } = globalThis;
    globalThis.Buffer = undefined;
    const actual = jest.requireActual("../../../libs/ledger/src/core/decodeText");
    globalThis.Buffer = Buffer;
    return actual;
});

jest.mock("expo-sqlite", () => require("./fakes/modules").sqlite);
jest.mock("expo-local-authentication", () => require("./fakes/modules").authentication);
jest.mock("expo-screen-capture", () => require("./fakes/modules").screenCapture);
jest.mock("expo-sharing", () => require("./fakes/modules").sharing);
jest.mock("expo-print", () => require("./fakes/modules").print);
jest.mock("expo-document-picker", () => require("./fakes/modules").documentPicker);
jest.mock("expo-image-picker", () => require("./fakes/pictures").imagePicker);
jest.mock("expo-image-manipulator", () => require("./fakes/pictures").imageManipulator);
jest.mock("expo-localization", () => require("./fakes/modules").localization);
jest.mock("expo-linking", () => require("./fakes/modules").linking);
jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock("expo-notifications", () => require("./fakes/notifications"));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    requireOptionalNativeModule: (name) => (name === "NoCloudBackup" ? require("./fakes/modules").noCloudBackup : null),
}));

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: screen,
        measureFirstChildLayout: screen,
        measureItemLayout: () => ({ ...screen(), height: 64 }),
    };
});

beforeEach(resetPhone);
afterEach(() => rmSync(phone.root, { recursive: true }));

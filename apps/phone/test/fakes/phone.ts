import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The state of the pretend phone, which the fakes of the Expo modules share and the tests set and read. */
export const phone = {} as ReturnType<typeof newPhone>;

function newPhone() {
    return {
        root: mkdtempSync(join(tmpdir(), "phone ")),
        locale: {
            languageCode: "en",
            regionCode: "US",
            currencyCode: "USD",
            decimalSeparator: ".",
            digitGroupingSeparator: ",",
        },
        calendar: { firstWeekday: 1 },
        /** 0 is nothing, 1 a passcode, 3 biometrics. */
        securityLevel: 3,
        /** Prompts that wait for an answer. */
        prompts: [],
        /** On Android, a flag of the activity's window, which is lost with it. */
        hiddenInSwitcher: false,
        hasActivity: true,
        /** Kept by expo-screen-capture in JavaScript, so they outlive an activity. */
        captureTags: new Set(),
        permission: { granted: false, canAskAgain: true },
        grantsPermission: true,
        channels: new Set(),
        channelsReject: false,
        scheduled: new Map(),
        lastResponse: null,
        tapListeners: new Set(),
        /** `picture` is what the camera or the library gives. With null, the user cancels. */
        camera: { allowed: true, requests: 0, picture: "4000x3000", pending: [] },
        settingsOpened: 0,
        shared: [],
        shareFails: false,
        /** What the file that the user picks holds. With null, they cancel. */
        pickedText: null,
        openHandles: 0,
        excludedFromCloud: [],
        drivers: [],
        openDatabases: new Set(),
    };
}

export const resetPhone = () => Object.assign(phone, newPhone());

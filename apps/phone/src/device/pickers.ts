import { File, Paths } from "expo-file-system";
import {
    getPendingResultAsync,
    type ImagePickerOptions,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from "expo-image-picker";
import { LIMITS } from "@splitter/ledger";
import { Platform } from "react-native";
import type { AttachmentSource, Picker, WaitingPhoto } from "./attachmentSource";
import { pickFile } from "./files";
import { sizeUpTo } from "./pickedFile";
import { sweepScratch } from "./scratchFiles";

const ONE_PICTURE: ImagePickerOptions = { mediaTypes: "images", quality: 1 };
const ANDROID_10 = 29;
/** Before Android 10 the picker's camera also demands the whole storage, which the app never asks for. */
const LACKS_CAMERA = Platform.OS === "android" && Platform.Version < ANDROID_10;

const lend =
    (copy: File, name = ""): Picker =>
    (read) =>
        read({ name, size: copy.size, bytes: () => copy.bytes() }).finally(() => copy.delete());

const takePhoto: Picker = async (read) => {
    if (!(await requestCameraPermissionsAsync()).granted) return "cameraRefused";
    const asset = (await launchCameraAsync(ONE_PICTURE)).assets?.[0];
    return asset ? lend(new File(asset.uri))(read) : "cancelled";
};

/** The system's picker needs no permission, and always hands over a copy. */
const choosePhoto: Picker = async (read) => {
    const asset = (await launchImageLibraryAsync(ONE_PICTURE)).assets?.[0];
    return asset ? lend(new File(asset.uri), asset.fileName ?? "")(read) : "cancelled";
};

export const SOURCES: readonly AttachmentSource[] = [
    ...(LACKS_CAMERA ? [] : [{ name: "camera" as const, pick: takePhoto }]),
    { name: "library", pick: choosePhoto },
    {
        name: "files",
        pick: (read) =>
            pickFile(async (file) => read({ ...file, size: await sizeUpTo(file, LIMITS.pickedPictureBytes) })),
    },
];

const waitingFile = (): File => new File(Paths.cache, "waiting-photo");

/** Run at launch. Sets aside a photo whose activity Android destroyed, and only then clears what pickers left. */
export async function rescuePhoto(): Promise<boolean> {
    const pending = await getPendingResultAsync();
    const asset = pending && "assets" in pending ? pending.assets?.[0] : undefined;
    if (asset) waitingFile().write(await new File(asset.uri).bytes());
    sweepScratch();
    return asset !== undefined;
}

export function waitingPhoto(): WaitingPhoto | null {
    const file = waitingFile();
    return file.exists ? { pick: lend(file), discard: () => file.exists && file.delete() } : null;
}

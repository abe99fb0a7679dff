import fs from "node:fs";
import { Directory, File, Paths } from "./fileSystem";
import { phone } from "./phone";

// A "picture" is a text that starts with its size, such as "4000x3000". Its JPEG weighs more with size and quality.

function cached(folderName, contents) {
    const folder = new Directory(Paths.cache, folderName);
    folder.create({ idempotent: true });
    const file = new File(folder, `${Math.random()}.jpg`);
    fs.writeFileSync(file.path, contents);
    return file.uri;
}

export const pickerResult = (picture) =>
    picture === null
        ? { canceled: true, assets: null }
        : { canceled: false, assets: [{ uri: cached("ImagePicker", picture), fileName: "IMG_1.jpg" }] };

export const imagePicker = {
    async requestCameraPermissionsAsync() {
        phone.camera.requests++;
        return { granted: phone.camera.allowed };
    },
    async launchCameraAsync() {
        if (!phone.camera.allowed || phone.camera.requests === 0) throw new Error("Missing camera permission");
        return pickerResult(phone.camera.picture);
    },
    launchImageLibraryAsync: async () => pickerResult(phone.camera.picture),
    getPendingResultAsync: async () => phone.camera.pending.pop() ?? null,
};

function decode(uri) {
    const [, width, height] = /^(\d+)x(\d+)/.exec(fs.readFileSync(new File(uri).path, "utf8"));
    return { width: Number(width), height: Number(height) };
}

const imageOf = ({ width, height }) => ({
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ compress }) => ({
        uri: cached("ImageManipulator", `${width}x${height}`.padEnd((width * height * compress) / 3)),
    }),
});

export const imageManipulator = {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: {
        manipulate: (source) => ({
            resize(size) {
                return Object.assign(this, { size });
            },
            async renderAsync() {
                return imageOf(this.size ?? decode(source));
            },
            release: jest.fn(),
        }),
    },
};

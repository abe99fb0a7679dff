import fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { phone } from "./phone";

// expo-file-system over a temporary folder. As on a phone, it takes only URIs, `create` throws if the thing exists,
// and `delete` if it does not. As in Expo Go, only the project's own folders are allowed. A content URI is never
// checked, so deleting one deletes the user's file.

const PROVIDER = "content://downloads/document/";
const OWN_FOLDERS = ["cache", "documents"];

export const FileMode = { ReadOnly: "r" };

class Entry {
    constructor(base, ...names) {
        const uri = base.uri ?? base;
        this.uri = uri.startsWith(PROVIDER) ? uri : pathToFileURL(join(fileURLToPath(uri), ...names)).href;
    }
    get path() {
        if (this.uri.startsWith(PROVIDER)) return downloadPath(this.uri.slice(PROVIDER.length));
        const path = fileURLToPath(this.uri);
        if (!OWN_FOLDERS.some((name) => path.startsWith(join(phone.root, name))))
            throw new Error("Missing permission for accessing the file.");
        return path;
    }
    get name() {
        return basename(this.path);
    }
    get exists() {
        return fs.existsSync(this.path);
    }
    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    create({ idempotent = false } = {}) {
        if (!idempotent || !this.exists) fs.mkdirSync(this.path);
    }
    list() {
        return fs.readdirSync(this.path).map((name) => new Entry(this, name));
    }
}

export class File extends Entry {
    get size() {
        return fs.statSync(this.path).size;
    }
    create() {
        fs.writeFileSync(this.path, "", { flag: "wx" });
    }
    write(text, { encoding = "utf8", append = false } = {}) {
        fs.writeFileSync(this.path, text, { encoding, flag: append ? "a" : "w" });
    }
    async text() {
        return fs.readFileSync(this.path, "utf8");
    }
    async bytes() {
        return new Uint8Array(fs.readFileSync(this.path));
    }
    open() {
        const content = fs.readFileSync(this.path);
        phone.openHandles++;
        return {
            offset: 0,
            readBytes(length) {
                return new Uint8Array(content.subarray(this.offset, (this.offset += length)));
            },
            close: () => phone.openHandles--,
        };
    }
}

function appFolder(name) {
    fs.mkdirSync(join(phone.root, name), { recursive: true });
    return new Directory(pathToFileURL(join(phone.root, name)).href);
}

export const Paths = {
    get cache() {
        return appFolder("cache");
    },
    get document() {
        return appFolder("documents");
    },
};

function put(path, text) {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, text);
    return pathToFileURL(path).href;
}

/** The URI of a file that a native module leaves in the cache. On Android that is Expo Go's, not the project's. */
export const cachedFile = (folder, name, text) =>
    put(join(phone.root, Platform.OS === "android" ? "expo-go-cache" : "cache", folder, name), text);

export const downloadPath = (name) => join(phone.root, "Download", name);

/** The URI by which Android gives out a file of the user's own. */
export function downloadedFile(name, text) {
    put(downloadPath(name), text);
    return PROVIDER + name;
}

import fs from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { phone } from "./phone";

// expo-file-system over a temporary folder. As on a phone, it takes only URIs, `create` throws if the thing exists,
// and `delete` if it does not.

class Entry {
    constructor(base, ...names) {
        this.path = join(fileURLToPath(base.uri ?? base), ...names);
    }
    get uri() {
        return pathToFileURL(this.path).href;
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
    write(text) {
        fs.writeFileSync(this.path, text);
    }
    async text() {
        return fs.readFileSync(this.path, "utf8");
    }
    async bytes() {
        return new Uint8Array(fs.readFileSync(this.path));
    }
    async move(target) {
        fs.linkSync(this.path, target.path);
        this.delete();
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

/** A file that a native module leaves in the cache under a name of its own. */
export function cachedFile(folder, name, text) {
    new Directory(Paths.cache, folder).create({ idempotent: true });
    const file = new File(Paths.cache, folder, name);
    file.write(text);
    return file;
}

import CRC32 from "crc-32";
import { Inflate } from "fflate";
import { InvalidBackup } from "./faults";
import { type Advance, CHUNK_BYTES } from "./progress";
import { type ByteSource, readExactly, startOfData, type ZipEntry } from "./zipDirectory";

const [STORED, DEFLATED] = [0, 8];
/** Deflate can grow a thousandfold, so an entry that lies about its size is caught within 16 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

export interface WantedEntry extends ZipEntry {
    /** What a refusal calls it. */
    name: string;
}

/** Refuses an entry that has not exactly the size and checksum that the zip lists. */
export async function unpackEntry(zip: ByteSource, entry: WantedEntry, advance: Advance): Promise<Uint8Array> {
    const { name, method, packedSize, size } = entry;
    if (entry.encrypted || (method !== STORED && method !== DEFLATED))
        throw new InvalidBackup({ code: "zipUnsupported" });
    const damage = (): InvalidBackup => new InvalidBackup({ code: "fileDamaged", name });
    // fflate hoards whatever follows the end of a stream, and no packer doubles a file.
    if (packedSize > size * 2 + DEFLATED_CHUNK_BYTES) throw damage();
    const bytes = new Uint8Array(size);
    let filled = 0;
    let checksum = 0;
    function keep(chunk: Uint8Array): void {
        if (filled + chunk.length > size) throw damage();
        bytes.set(chunk, filled);
        filled += chunk.length;
        checksum = CRC32.buf(chunk, checksum);
    }

    const inflater = method === DEFLATED ? new Inflate(keep) : null;
    const step = inflater ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
    const start = await startOfData(zip, entry);
    for (let at = 0; at < packedSize; at += step) {
        const chunk = await readExactly(zip, start + at, Math.min(step, packedSize - at));
        try {
            if (inflater) inflater.push(chunk, at + step >= packedSize);
            else keep(chunk);
        } catch {
            throw damage();
        }
        await advance(chunk.length);
    }
    if (filled !== size || checksum !== entry.checksum) throw damage();
    return bytes;
}

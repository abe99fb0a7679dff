import { decodeText } from "../core/decodeText";
import { InvalidBackup } from "./faults";
import { MOST_ENTRIES } from "./zipLayout";

// fflate reads a zip's directory only from memory, and its streaming reader guesses where a stored entry ends, which
// a PDF's own bytes can mislead. So the directory is read here. The offsets are those of PKWARE's APPNOTE, section 4.3.

export interface ByteSource {
    size: number;
    /** Stops at the file's end. */
    readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
    path: string;
    encrypted: boolean;
    method: number;
    checksum: number;
    packedSize: number;
    size: number;
    headerAt: number;
}

const END = { signature: 0x06054b50, length: 22 };
const LISTING = { signature: 0x02014b50, length: 46 };
const HEADER = { signature: 0x04034b50, length: 30 };
const LONGEST_COMMENT = 0xffff;
const LONGEST_DIRECTORY = MOST_ENTRIES * 256;
const SEE_ZIP64 = 0xffffffff;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export async function readExactly(zip: ByteSource, offset: number, length: number): Promise<Uint8Array> {
    const bytes = offset + length <= zip.size ? await zip.readRange(offset, length) : null;
    if (bytes?.length !== length) throw new InvalidBackup({ code: "zipBroken" });
    return bytes;
}

async function locateDirectory(zip: ByteSource): Promise<{ count: number; length: number; offset: number }> {
    const tailLength = Math.min(zip.size, END.length + LONGEST_COMMENT);
    const tail = viewOf(await readExactly(zip, zip.size - tailLength, tailLength));
    for (let at = tailLength - END.length; at >= 0; at--) {
        if (tail.getUint32(at, true) !== END.signature) continue;
        return {
            count: tail.getUint16(at + 10, true),
            length: tail.getUint32(at + 12, true),
            offset: tail.getUint32(at + 16, true),
        };
    }
    throw new InvalidBackup({ code: "zipBroken" });
}

export async function listEntries(zip: ByteSource): Promise<ZipEntry[]> {
    const { count, length, offset } = await locateDirectory(zip);
    if (count > MOST_ENTRIES || length > LONGEST_DIRECTORY || offset === SEE_ZIP64)
        throw new InvalidBackup({ code: "zipUnsupported" });
    const bytes = await readExactly(zip, offset, length);
    const view = viewOf(bytes);
    const entries: ZipEntry[] = [];
    for (let at = 0; entries.length < count;) {
        const nameAt = at + LISTING.length;
        if (nameAt > length || view.getUint32(at, true) !== LISTING.signature)
            throw new InvalidBackup({ code: "zipBroken" });
        const nameEnd = nameAt + view.getUint16(at + 28, true);
        const entry: ZipEntry = {
            // Windows PowerShell writes backslashes.
            path: decodeText(bytes.subarray(nameAt, nameEnd)).replace(/\\/g, "/"),
            encrypted: view.getUint16(at + 8, true) % 2 === 1,
            method: view.getUint16(at + 10, true),
            checksum: view.getInt32(at + 16, true),
            packedSize: view.getUint32(at + 20, true),
            size: view.getUint32(at + 24, true),
            headerAt: view.getUint32(at + 42, true),
        };
        if ([entry.size, entry.packedSize, entry.headerAt].includes(SEE_ZIP64))
            throw new InvalidBackup({ code: "zipUnsupported" });
        entries.push(entry);
        at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
    }
    return entries;
}

export async function startOfData(zip: ByteSource, { headerAt }: ZipEntry): Promise<number> {
    const header = viewOf(await readExactly(zip, headerAt, HEADER.length));
    if (header.getUint32(0, true) !== HEADER.signature) throw new InvalidBackup({ code: "zipBroken" });
    return headerAt + HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
}

import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

/** UTF-8, or UTF-16 by its byte-order mark. Bytes that are neither become U+FFFD. */
export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes);

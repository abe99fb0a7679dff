// SQLite takes these only as needed.

/** 16 MB. Attachments pass through the cache and fill it, and a restore has two databases open. */
export const USUAL_CACHE = "PRAGMA cache_size = -16000";

/** 64 MB. With much less, restoring a long history writes the same index pages over and over. */
export const BULK_CACHE = "PRAGMA cache_size = -64000";

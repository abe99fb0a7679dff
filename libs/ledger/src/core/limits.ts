export const PERCENT_DECIMALS = 2;
export const READING_DECIMALS = 3;
export const WHOLE_PERCENT = 100 * 10 ** PERCENT_DECIMALS;

/** Every limit is inclusive. Text lengths count Unicode code points. */
export const LIMITS = {
    amountMinor: 100_000_000,
    transferMinor: 1_000_000_000_000,
    reading: 999_999_999_999,
    firstYear: 1900,
    lastYear: 2199,
    householdName: 60,
    address: 200,
    memberName: 40,
    categoryName: 40,
    unit: 12,
    icon: 60,
    note: 500,
    search: 100,
    cycleStartDay: 28,
    remindDaysBefore: 7,
    currencyDecimals: 4,
    backupBytes: 100_000_000,
    backupDepth: 32,
    attachments: 10,
    fileName: 120,
    photoBytes: 1_000_000,
    thumbnailBytes: 100_000,
    pdfBytes: 10_000_000,
    pickedPictureBytes: 50_000_000,
    unpackedBackupBytes: 2_000_000_000,
} as const;

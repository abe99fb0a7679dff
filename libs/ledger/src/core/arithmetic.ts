export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
    let sum = 0;
    for (const item of items) sum += valueOf(item);
    return sum;
}

// An amount times a weight or a reading can pass 2^53, so products are taken as BigInt.

export function scaleDown(value: number, numerator: number, denominator: number): number {
    return Number((BigInt(value) * BigInt(numerator)) / BigInt(denominator));
}

/** Rounds halves away from zero. The denominator must be positive. */
export function scaleRounded(value: number, numerator: number, denominator: number): number {
    const doubled = 2n * BigInt(value) * BigInt(numerator);
    const divisor = BigInt(denominator);
    return Number((doubled + (doubled < 0n ? -divisor : divisor)) / (2n * divisor));
}

export const METER_FIELDS = ["previous", "current", "use"] as const;
export type MeterFigures = Record<(typeof METER_FIELDS)[number], number | null>;

export interface MeterEntry {
    /** Null for a field that the keeper has emptied. */
    typed: Partial<MeterFigures>;
    /** From the last bill, or from this one as it is stored. These give way to what is typed. */
    offered?: Pick<MeterFigures, "previous" | "current">;
    /** The last stretch of a replaced meter, which the use includes. */
    oldMeterUse?: number;
}

/** Of the two readings and the use, the one not typed follows from the others. No reading is made up. */
export function completeMeterEntry({ typed, offered, oldMeterUse = 0 }: MeterEntry): MeterFigures {
    const figures = { previous: null, current: null, use: null, ...offered, ...typed };
    const { previous, current, use } = figures;
    if (use === null) {
        const inOrder = previous !== null && current !== null && current >= previous;
        return inOrder ? { ...figures, use: oldMeterUse + current - previous } : figures;
    }
    const stretch = use - oldMeterUse;
    const follows = (field: keyof MeterFigures): boolean => typeof typed[field] !== "number" && stretch >= 0;
    if (follows("current") && previous !== null) return { ...figures, current: previous + stretch };
    if (follows("previous") && current !== null && current >= stretch)
        return { ...figures, previous: current - stretch };
    return figures;
}

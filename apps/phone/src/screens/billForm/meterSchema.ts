import {
    completeMeterEntry,
    consumptionOf,
    type MeterFigures,
    type Metering,
    pairRefusal,
    readingPair,
    readingsRefusal,
    type Refusal,
    totalUse,
} from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import * as z from "zod";
import { ruleUnder, typedOrBlank } from "@/components/form/schemaParts";
import type { Readers } from "./values";

type Figure = keyof MeterFigures | "oldPrevious" | "oldCurrent";
/** A figure that could not be read is undefined. */
type Typed = Partial<Record<Figure, number | null> & Record<"estimated" | "replaced", boolean>>;

/** A field that was emptied last follows from the others here. */
function meteringFrom({ previous = null, current = null, use = null, ...rest }: Typed): Metering {
    const oldMeter = readingPair(rest.oldPrevious ?? null, rest.oldCurrent ?? null);
    const figures = completeMeterEntry({
        typed: { previous, current, use },
        oldMeterUse: oldMeter ? consumptionOf(oldMeter) : 0,
    });
    const pair = readingPair(figures.previous, figures.current);
    return {
        readings: pair && { ...pair, estimated: rest.estimated ?? false, oldMeter },
        statedUse: pair ? null : use,
    };
}

const missing = (isMissing: boolean | undefined): Refusal | null => (isMissing ? { code: "bothReadings" } : null);
const lacksPair = (typed: Typed, name: Figure, other: Figure): boolean =>
    typed[name] === null && (typed.replaced || typed[other] !== null) && !meteringFrom(typed).readings;

function order(previous: number | null = null, current: number | null = null): Refusal | null {
    const pair = readingPair(previous, current);
    return pair && pairRefusal(pair);
}

const RULES: Record<Figure, (typed: Typed) => Refusal | null> = {
    oldPrevious: ({ oldPrevious }) => missing(oldPrevious === null),
    oldCurrent: ({ oldPrevious, oldCurrent }) => missing(oldCurrent === null) ?? order(oldPrevious, oldCurrent),
    previous: (typed) => missing(lacksPair(typed, "previous", "current")),
    current: (typed) => missing(lacksPair(typed, "current", "previous")) ?? order(typed.previous, typed.current),
    use(typed) {
        const { readings } = meteringFrom(typed);
        if (!readings || readingsRefusal(readings) || (typed.replaced && !readings.oldMeter)) return null;
        const use = totalUse(readings);
        return use === (typed.use ?? use) ? null : { code: "useDiffers", use };
    },
};

/** The readings section of the bill form. */
export function meterSchema(readers: Readers, locale: Locale): z.ZodType<Metering> {
    const reading = typedOrBlank(readers.reading);
    const meter = z.object({
        metered: z.literal(true),
        previous: reading,
        current: reading,
        use: reading,
        estimated: z.boolean(),
    });
    const rules = Object.entries(RULES).map(([name, rule]) => ruleUnder<Typed>(name as Figure, locale, rule));
    return z
        .discriminatedUnion("metered", [
            z.object({ metered: z.literal(false) }),
            z.discriminatedUnion("replaced", [
                meter.extend({ replaced: z.literal(false) }).check(...rules),
                meter.extend({ replaced: z.literal(true), oldPrevious: reading, oldCurrent: reading }).check(...rules),
            ]),
        ])
        .transform((values) => meteringFrom(values.metered ? values : {}));
}

import * as z from "zod";
import { scaledFields } from "../records/fields";

// The app counts hundredths of a percent and thousandths of a reading. The file holds plain decimals.

type Rescale = (value: unknown) => unknown;
type Scale = (number: number, perUnit: number) => number;

const isObject = (value: unknown): value is Record<string, unknown> =>
    typeof value === "object" && value !== null && !Array.isArray(value);

function objectRescaler(schema: z.ZodObject, scale: Scale): Rescale | null {
    const fields = Object.entries(schema.shape).flatMap(([name, field]) => {
        const rescale = rescalerOf(field, scale);
        return rescale ? { name, rescale } : [];
    });
    if (fields.length === 0) return null;
    return (value) => {
        if (!isObject(value)) return value;
        let copy: typeof value | undefined;
        for (const { name, rescale } of fields) if (value[name]) (copy ??= { ...value })[name] = rescale(value[name]);
        return copy ?? value;
    };
}

/** Null when the schema has no scaled field. A value of the wrong shape is left for the schema to refuse. */
function rescalerOf(schema: z.core.$ZodType, scale: Scale): Rescale | null {
    const decimals = scaledFields.get(schema)?.decimals;
    if (decimals) return (value) => (typeof value === "number" ? scale(value, 10 ** decimals) : value);
    if (schema instanceof z.ZodObject) return objectRescaler(schema, scale);
    if (schema instanceof z.ZodArray) {
        const rescale = rescalerOf(schema.element, scale);
        return rescale && ((value) => (Array.isArray(value) ? value.map(rescale) : value));
    }
    if (schema instanceof z.ZodDiscriminatedUnion) {
        const key = schema.def.discriminator;
        const options = schema.options as z.ZodObject[];
        const byKind = new Map(options.map((option) => [option.shape[key].value, objectRescaler(option, scale)]));
        return (value) => (isObject(value) ? (byKind.get(value[key])?.(value) ?? value) : value);
    }
    const wraps = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable || schema instanceof z.ZodOptional;
    return wraps ? rescalerOf(schema.unwrap(), scale) : null;
}

const unchanged: Rescale = (value) => value;

/** Forgives a float's noise. A number with more decimals than are kept stays fractional, and its field refuses it. */
const toCount: Scale = (number, perUnit) =>
    Math.abs(number * perUnit - Math.round(number * perUnit)) < 0.001 ? Math.round(number * perUnit) : 0.5;

export const fromFileUnits = (schema: z.ZodType): Rescale => rescalerOf(schema, toCount) ?? unchanged;
export const toFileUnits = (schema: z.ZodType): Rescale =>
    rescalerOf(schema, (count, perUnit) => count / perUnit) ?? unchanged;

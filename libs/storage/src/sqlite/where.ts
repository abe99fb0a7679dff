/** Joins the conditions of the query's given fields. Values are always bound, and a list is bound as JSON. */
export function whereOf<Query extends object>(
    conditions: Record<keyof Query, string>,
    query: Query
): [string, string[]] {
    const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
    const parameters = given
        .filter(([, value]) => value !== true)
        .map(([, value]) => (typeof value === "string" ? value : JSON.stringify(value)));
    return [given.map(([key]) => conditions[key as keyof Query]).join(" AND ") || "true", parameters];
}

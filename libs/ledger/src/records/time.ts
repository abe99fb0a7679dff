/** `YYYY-MM-DD`, with no time zone. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** An ISO 8601 time in UTC. */
export type Instant = string;

export interface Period {
    periodStart: Day;
    periodEnd: Day;
}

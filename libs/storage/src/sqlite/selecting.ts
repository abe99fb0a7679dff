import type { Connection } from "./connection";

/** Runs a query whose one column is `json`, and gives each row parsed and decoded. */
export type Select = <Row>(sql: string, parameters: string[], decode: (parsed: never) => Row) => Promise<Row[]>;

type Part = [sql: string, parameters: string[]];

interface JoinedRow {
    part: number;
    json: string;
}

/** Queries that are asked for together, as in a `Promise.all`, go to SQLite's thread as one statement. */
export function selectOn({ inTurn }: Connection): Select {
    let waiting: Part[] = [];
    let answer: Promise<JoinedRow[]>;

    function send(): Promise<JoinedRow[]> {
        const sql = waiting.map(([query], part) => `SELECT ${part} AS part, json FROM (${query})`).join(" UNION ALL ");
        const parameters = waiting.flatMap(([, values]) => values);
        waiting = [];
        return inTurn((driver) => driver.query(sql, parameters));
    }

    return async (sql, parameters, decode) => {
        const ours = waiting.push([sql, parameters]) - 1;
        if (ours === 0) answer = Promise.resolve().then(send);
        return (await answer).filter(({ part }) => part === ours).map(({ json }) => decode(JSON.parse(json) as never));
    };
}

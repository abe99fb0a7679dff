/** Fills each page with whole columns, in order. A column wider than the room has a page to itself. */
export function columnPages<Column extends { width: number }>(columns: readonly Column[], room: number): Column[][] {
    const pages: Column[][] = [];
    let left = -1;
    for (const column of columns) {
        if (column.width > left) {
            pages.push([]);
            left = room;
        }
        pages.at(-1)?.push(column);
        left -= column.width;
    }
    return pages;
}

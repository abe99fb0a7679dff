// The second tap of a double tap would land on whatever the first one has just put under the finger.

export const DOUBLE_TAP_MS = 500;
/** Half a control, so that its neighbour is never near. */
export const DOUBLE_TAP_RADIUS = 24;

export interface Point {
    pageX: number;
    pageY: number;
}

/** Times are the events' own: a busy thread handles a tap long after it was made. */
interface Tap extends Point {
    target: unknown;
    startedAt: number;
}

interface Press extends Tap {
    actsOnce: boolean;
}

let current: Press | undefined;
let previous: (Press & { endedAt: number }) | undefined;

const isNear = (one: Point, other: Point): boolean =>
    Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) <= DOUBLE_TAP_RADIUS;

/** The very same target may be tapped again, as an arrow or a word in a field is, unless it acts once. */
export function isStrayTap(tap: Tap): boolean {
    if (!previous || tap.startedAt - previous.endedAt > DOUBLE_TAP_MS || !isNear(tap, previous)) return false;
    return previous.actsOnce || tap.target !== previous.target;
}

export function startPress(tap: Tap): void {
    current = { ...tap, actsOnce: false };
}

/** For a control to call as it is pressed, if the same view may mean something else next, as a recycled row does. */
export function actOnce(): void {
    if (current) current.actsOnce = true;
}

export function cancelPress(): void {
    current = undefined;
}

/** Returns the press, unless there was none or the finger was only scrolling. */
export function endPress(point: Point, endedAt: number): Press | undefined {
    const press = current && (current.actsOnce || isNear(current, point)) ? current : undefined;
    if (press) previous = { ...press, endedAt };
    cancelPress();
    return press;
}

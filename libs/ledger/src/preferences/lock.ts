const GRACE_MS = 60_000;

/** Takes wall-clock times, as a monotonic clock stops while the phone sleeps. A clock set back also locks. */
export function locksOnReturn(leftAtMs: number, returnedAtMs: number): boolean {
    return returnedAtMs < leftAtMs || returnedAtMs - leftAtMs > GRACE_MS;
}

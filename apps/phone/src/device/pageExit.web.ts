/** Returns a function that stops the asking. */
export function askBeforeExit(): () => void {
    const asking = new AbortController();
    addEventListener("beforeunload", (event) => event.preventDefault(), { signal: asking.signal });
    return () => asking.abort();
}

export async function hideInSwitcher(): Promise<void> {
    // A browser has no lock, and so nothing to hide.
}

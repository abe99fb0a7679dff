export async function hideInSwitcher(): Promise<void> {
    // A browser has no lock, and so nothing to hide.
}

export async function showInSwitcher(): Promise<void> {
    // Nothing was hidden.
}

import type { SystemLook } from "./systemLook";

export function applySystemLook({ dark, background, language }: SystemLook): void {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? "dark" : "light";
    document.body.style.backgroundColor = background;
}

import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../browser/support/chromium";

// Draws the app's icons: a house cut into three shares.

const HOUSE = "M50 14 L88 46 H79 V84 H21 V46 H12 Z";
const CUTS = "M50 57 V8 M50 57 L14 79 M50 57 L86 79";

const mark = (scale: number, accent: string): string => `
    <mask id="cut"><rect width="100" height="100" fill="#fff"/><path d="${CUTS}" stroke="#000" stroke-width="4.5"/></mask>
    <clipPath id="share"><path d="M50 57 V0 H100 V87.5 Z"/></clipPath>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" mask="url(#cut)" stroke-width="5" stroke-linejoin="round">
        <path d="${HOUSE}" fill="#fff" stroke="#fff"/>
        <path d="${HOUSE}" fill="${accent}" stroke="${accent}" clip-path="url(#share)"/>
    </g>`;

const ICONS = [
    { name: "icon", size: 1024, drawing: `<rect width="100" height="100" fill="#1976D2"/>${mark(0.76, "#FFCA28")}` },
    // Android crops an adaptive icon to about two thirds of its width.
    { name: "mark", size: 1024, drawing: mark(0.54, "#FFCA28") },
    { name: "notification", size: 96, drawing: mark(1, "#fff") },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, size, drawing } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`);
    const path = fileURLToPath(new URL(`../../apps/phone/assets/${name}.png`, import.meta.url));
    await page.screenshot({ path, omitBackground: true });
}
await browser.close();

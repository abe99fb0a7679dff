import type { Page } from "@playwright/test";
import { extractText } from "unpdf";

/** Prints the HTML to a real PDF, and returns each page's text on one line. */
export async function printedPages(beside: Page, html: string): Promise<string[]> {
    const page = await beside.context().newPage();
    await page.setContent(html);
    const { text } = await extractText(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
    await page.close();
    return text.map((pageText) => pageText.replace(/\s+/g, " "));
}

import { type Day, foldText } from "@splitter/ledger";
import type { Locale } from "@splitter/locale";
import { type Content, type Markup, markup } from "./markup";

export interface PrintableDocument {
    /** Without an extension. */
    fileName: string;
    html: string;
}

const STYLE = markup`
@page { size: A4; margin: 14mm; }
body { margin: 0; color: #1a1c1e; font: 9.5pt/1.35 Roboto, -apple-system, "Helvetica Neue", Arial, sans-serif; }
h1 { margin: 0 0 2pt; font-size: 18pt; color: #1565c0; overflow-wrap: anywhere; }
h2 { margin: 16pt 0 4pt; font-size: 12pt; break-after: avoid; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .together { break-inside: avoid; }
th, td { padding: 3pt 5pt; text-align: left; vertical-align: top; overflow-wrap: break-word; }
th { border-bottom: 1pt solid #1565c0; color: #1565c0; }
td { border-bottom: 0.5pt solid #dde1e8; }
.lead { margin-top: 14pt; font-size: 16pt; font-weight: bold; }
.figure { text-align: right; white-space: nowrap; }
.strong td { font-weight: bold; border-top: 1pt solid #73777f; }
.muted { color: #53575f; font-weight: normal; }
.typed { white-space: pre-wrap; overflow-wrap: anywhere; }`;

/** Marks a cell as a figure, which is aligned to the right and never wraps. */
export const figure = (text: string | number): { figure: string | number } => ({ figure: text });
type Cell = Content | ReturnType<typeof figure>;

function cellOf(tag: "td" | "th", cell: Cell): Markup {
    return typeof cell === "object" && cell !== null && "figure" in cell
        ? markup`<${tag} class="figure">${cell.figure}</${tag}>`
        : markup`<${tag}>${cell}</${tag}>`;
}

export const row = (cells: Cell[], style: "strong" | "" = ""): Markup =>
    markup`<tr class="${style}">${cells.map((cell) => cellOf("td", cell))}</tr>`;

export const remark = (text: string | null | false): Content => text && markup`<p class="muted typed">${text}</p>`;

/** The headings repeat on every page that the table runs over. */
export const table = (title: string, headings: Cell[], rows: Content): Markup =>
    markup`<h2>${title}</h2><table><thead><tr>${headings.map((cell) => cellOf("th", cell))}</tr></thead>${rows}</table>`;

/** Only plain letters, digits and hyphens, so that no name can reach outside its folder or upset a mail program. */
function fileNameOf(parts: (string | null | undefined)[]): string {
    return parts.flatMap((part) => foldText(part ?? "").match(/[a-z\d]+/g) ?? []).join("-");
}

export interface PageFacts {
    title: string;
    subtitles: (string | null)[];
    nameParts: (string | null | undefined)[];
    today: Day;
}

export function page(
    { title, subtitles, nameParts, today }: PageFacts,
    body: Content,
    locale: Locale
): PrintableDocument {
    const fileName = fileNameOf(nameParts);
    const made = locale.t("report.made", { day: locale.day(today), code: locale.currencyCode });
    const { source } = markup`<!doctype html><html lang="${locale.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${fileName}</title><style>${STYLE}</style></head>
<body><h1>${title}</h1>${[...subtitles, made].map(remark)}${body}</body></html>`;
    return { fileName, html: source };
}

import { escape } from "html-escaper";

/** HTML of our own making. Anything else put into a template is text, and is escaped. */
export interface Markup {
    readonly source: string;
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function render(content: Content): string {
    if (content === null || content === undefined || content === false) return "";
    if (typeof content !== "object") return escape(String(content));
    return "source" in content ? content.source : content.map(render).join("");
}

/** Not named `html`, which the formatter would re-indent, adding white space to every row. */
export function markup(template: TemplateStringsArray, ...contents: Content[]): Markup {
    return { source: template.map((text, index) => text + render(contents[index])).join("") };
}

import { readFile } from "node:fs/promises";
import type { Locator, Page } from "@playwright/test";
import { type Snapshot, writeBackup } from "@splitter/ledger";
import { type Language, translator } from "@splitter/locale";
import { addressCaughtUp } from "./address";

type Role = Parameters<Page["getByRole"]>[0];
type Name = string | RegExp;

/** Uses the app as its keeper would: by what is on the screen, never by what is behind it. */
export class Keeper {
    readonly page: Page;
    language: Language = "en";

    constructor(page: Page) {
        this.page = page;
    }

    get t(): ReturnType<typeof translator.getFixedT<"translation">> {
        return translator.getFixedT(this.language);
    }

    control(name: Name, role: Role = "button"): Locator {
        return this.page.getByRole(role, { name, exact: true });
    }

    text(text: Name): Locator {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    /** A section of a screen, or a labelled figure. */
    group(name: Name): Locator {
        return this.control(name, "group");
    }

    field(label: string): Locator {
        return this.control(label, "textbox");
    }

    tap(name: Name, role: Role = "button"): Promise<void> {
        return this.control(name, role).first().click();
    }

    async enter(fields: Record<string, string>): Promise<void> {
        for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
    }

    async save(fields: Record<string, string> = {}): Promise<void> {
        await this.enter(fields);
        await this.tap(this.t("common.save"));
    }

    async pick(label: string, option: string): Promise<void> {
        await this.control(label, "combobox").selectOption({ label: option });
    }

    /** Opens a chip's or a row's list, and chooses from it. */
    async choose(opener: Name, choice: Name): Promise<void> {
        await this.tap(opener);
        await this.page.getByRole("dialog").getByRole("radio", { name: choice, exact: true }).click();
    }

    async open(address: string): Promise<void> {
        await addressCaughtUp(this.page);
        await this.page.goto(address);
    }

    async reload(): Promise<void> {
        await addressCaughtUp(this.page);
        await this.page.reload();
    }

    back(): Promise<void> {
        return this.tap(this.t("common.back"));
    }

    /** From home. Ends on the new household's Bills tab. */
    async createHousehold(name: string, members: readonly string[]): Promise<void> {
        const { t } = this;
        await this.tap(t("home.add"));
        await this.save({ [t("common.name")]: name });
        await this.tap(new RegExp(`^${name}`));
        await this.tap(t("household.members"), "tab");
        for (const member of members) {
            await this.tap(t("member.add"));
            await this.save({ [t("common.name")]: member });
        }
        await this.tap(t("household.bills"), "tab");
    }

    /** From the Backup screen. Takes a path, or a file's contents. */
    async pickFile(file: string | Buffer): Promise<void> {
        const chooser = this.page.waitForEvent("filechooser");
        await this.tap(this.t("backup.restore"));
        await (
            await chooser
        ).setFiles(
            typeof file === "string" ? file : { name: "backup.json", mimeType: "application/json", buffer: file }
        );
    }

    /** Ends on home. */
    async restore(source: Snapshot | string | Buffer, language: Language = this.language): Promise<void> {
        await this.open("/settings/backup");
        await this.pickFile(
            typeof source === "string" || Buffer.isBuffer(source)
                ? source
                : Buffer.from(writeBackup(source, new Date().toISOString()))
        );
        await this.tap(this.t("backup.replace"));
        this.language = language;
        // A large restore on a slow machine outlasts an action's limit, so only the test's own applies.
        await this.text(this.t("backup.restored")).waitFor({ timeout: 0 });
    }

    /** Restores the records, then goes straight to an address. */
    async startAt(address: string, snapshot: Snapshot): Promise<void> {
        const { language } = snapshot.settings;
        await this.restore(snapshot, language === "system" ? this.language : language);
        await this.open(address);
    }

    /** From the Backup screen. */
    async downloadBackup(): Promise<{ name: string; contents: Buffer }> {
        const downloading = this.page.waitForEvent("download");
        await this.tap(this.t("backup.create"));
        const download = await downloading;
        return { name: download.suggestedFilename(), contents: await readFile(await download.path()) };
    }

    /** Taps the control, and returns the HTML that went to the print dialog. */
    async printedBy(name: Name): Promise<string> {
        await this.tap(name);
        return (await this.page.locator("iframe").getAttribute("srcdoc")) ?? "";
    }
}

import type { Snapshot } from "@splitter/ledger";
import { attach, drawnPicture } from "./attachments";
import type { Keeper } from "./Keeper";

/** Visits every screen, sheet and kind of dialog, and calls `look` at each. The records need unpaid bills with readings. */
export async function tour(keeper: Keeper, records: Snapshot, look: (name: string) => Promise<void>): Promise<void> {
    const { page } = keeper;
    const [household, member] = [records.households[0]!, records.members[0]!];
    const bill = records.bills.findLast(({ readings }) => readings)!;
    await keeper.startAt("/", records);
    const { t } = keeper;
    async function visit(name: string, address: string, landmark: string): Promise<void> {
        await keeper.open(address);
        await keeper.text(landmark).first().waitFor();
        await look(name);
    }
    async function open(name: string, ...control: Parameters<Keeper["tap"]>): Promise<void> {
        await keeper.tap(...control);
        await look(name);
    }

    await visit("home", "/", household.name);
    await open("new-household", t("home.add"));
    await visit("new-bill", `/households/${household.id}/bill-form`, t("billForm.changeDates"));
    await visit("bills", `/households/${household.id}/bills`, t("common.all"));
    await open("stats", t("household.stats"), "tab");
    await open("members", t("household.members"), "tab");
    await open("member-menu", t("common.actions", { name: member.name }));
    await open("member-form", t("common.edit"));
    await visit("household-form", `/household-form?householdId=${household.id}`, t("household.edit"));
    await visit("import", `/households/${household.id}/import`, t("import.intro"));
    const chooser = page.waitForEvent("filechooser");
    await keeper.tap(t("import.choose"));
    await (
        await chooser
    ).setFiles({ name: "gas.csv", mimeType: "text/csv", buffer: Buffer.from("Month,Gas,Rent\n2001-01,4000,9000") });
    await keeper.text(t("import.firstBills")).waitFor();
    await look("import-preview");
    await visit("statement", `/members/${member.id}`, t("statement.charged"));
    await open("settle", t("transfer.settle"));
    await visit("bill", `/bills/${bill.id}`, t("bill.timeline"));
    await attach(keeper, "bill.png", await drawnPicture(page, "image/png", 600, 800));
    await open("photo", t("attachments.open", { name: "bill.png" }));
    await keeper.tap(t("common.close"));
    await keeper.group(t("bill.shares")).getByRole("button").first().click();
    await look("payment");
    await keeper.tap(t("common.close"));
    await keeper.tap(t("bill.edit"));
    await keeper.enter({ [t("common.note")]: t("home.emptyText") });
    await open("bill-form", t("split.fixed"), "radio");
    await keeper.tap(t("billForm.changeDates"));
    await open("calendar", t("calendar.pick", { label: t("billForm.periodEnd") }));
    await keeper.tap(t("common.cancel"));
    await keeper.tap(t(`split.${bill.splitMethod}`), "radio");
    await keeper.save();
    await open("meter-log", t("meter.title"));
    await visit("history", "/history", t("history.billed"));
    await open("dates", t("history.dates"));
    await keeper.tap(t("common.cancel"));
    for (const view of ["spending", "meters", "changes"] as const) await open(view, t(`history.${view}`), "tab");
    await open("search", t("history.search"));
    await visit("report", "/report", t("report.generate"));
    await visit("settings", "/settings", t("settings.privacy"));
    await open("currency", new RegExp(`^${t("settings.currency")}`));
    await visit("categories", "/settings/categories", t("category.title"));
    await open("category-form", t("category.add"));
    await keeper.open("/settings/backup");
    await keeper.pickFile((await keeper.downloadBackup()).contents);
    await keeper.text(t("backup.replace")).waitFor();
    await look("backup");
}

import { AxeBuilder } from "@axe-core/playwright";
import { inVietnam, seededHistory } from "@splitter/ledger/testing";
import { expect, test } from "./support/fixtures";
import { tour } from "./support/tour";

const history = seededHistory({ seed: 5, bills: 60, members: 3, lastMonth: "2025-02" });
const longNames = {
    ...history,
    households: history.households.map((household) => ({
        ...household,
        name: "Căn hộ tầng mười hai, chung cư Hoàng Anh Gia Lai, Thủ Đức",
    })),
    members: history.members.map((member) => ({ ...member, name: `Nguyễn Hoàng Phương Thảo Nguyên ${member.name}` })),
};

/** Controls under 48 dp, and text that sticks out of the window without a scroller to reach it. */
function layoutFaults() {
    const reachable = (selector) =>
        [...document.querySelectorAll(selector)].filter(
            (element) => element.checkVisibility() && !element.closest("[inert], [aria-hidden=true]")
        );
    const scrolls = (element) =>
        element && (getComputedStyle(element).overflowX === "auto" || scrolls(element.parentElement));
    const small = reachable("button, input, select, [role=tab], [role=radio], [role=checkbox], [role=switch]").filter(
        (control) => {
            const { width, height } = control.getBoundingClientRect();
            return Math.min(width, height) < 47.5;
        }
    );
    const outside = reachable("[dir=auto]").filter(
        (text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrolls(text)
    );
    return [...small, ...outside].map((element) => element.ariaLabel ?? element.textContent);
}

for (const [name, records, colorScheme, width] of [
    ["English, light, 390 wide", history, "light", 390],
    ["Vietnamese, dark, 320 wide, long names", inVietnam(longNames), "dark", 320],
]) {
    test(`every screen passes the accessibility check in ${name}`, async ({ keeper, page }) => {
        test.slow();
        await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
        await page.setViewportSize({ width, height: 800 });
        const found = [];
        await tour(keeper, records, async (screen) => {
            // Until the fields' labels have finished fading.
            await page.waitForTimeout(400);
            const { violations } = await new AxeBuilder({ page }).analyze();
            const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
            found.push(...serious.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`));
            // The calendar is the library's own, and its days are as wide as a week allows.
            if (screen !== "calendar")
                found.push(...(await page.evaluate(layoutFaults)).map((text) => `${screen}: layout ${text}`));
        });
        expect(found).toEqual([]);
    });
}

test("a dialog scrolls in a short window, keeps its buttons in view, and closes on a tap outside", async ({
    keeper,
    page,
}) => {
    await keeper.startAt("/history", history);
    await page.setViewportSize({ width: 320, height: 300 });
    await keeper.tap("Dates");
    await expect(keeper.control("Apply")).toBeInViewport({ ratio: 1 });
    await keeper.tap("To", "textbox");
    await expect(keeper.field("To")).toBeInViewport();
    await page.mouse.click(4, 150);
    await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the snackbar keeps clear of the add button, and its action is large enough for a thumb", async ({
    keeper,
    page,
}) => {
    await keeper.startAt(`/households/${history.households[0].id}/bills`, history);
    await keeper.tap(/^Electricity.*\$/);
    await keeper.tap("Delete bill");
    await keeper.tap("Delete");
    const snackbar = await page.getByRole("status").filter({ hasText: "Undo" }).boundingBox();
    expect(snackbar.y + snackbar.height).toBeLessThan((await keeper.control("Add bill").boundingBox()).y);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
});

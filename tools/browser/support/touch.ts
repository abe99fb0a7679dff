import { setTimeout as pause } from "node:timers/promises";
import type { Locator } from "@playwright/test";

/** Touches the places where the controls are now, `gap` ms apart by the events' own times, whatever appears there. */
export async function touchInTurn(controls: [Locator, ...Locator[]], gap: number): Promise<void> {
    const page = controls[0].page();
    const points = [];
    for (const control of controls) {
        await control.click({ trial: true });
        const { x, y, width, height } = (await control.boundingBox())!;
        points.push({ x: x + width / 2, y: y + height / 2 });
    }
    // The first touch must not be a second tap itself.
    await pause(520);
    const device = await page.context().newCDPSession(page);
    const start = Date.now();
    for (const [turn, point] of points.entries()) {
        if (turn > 0) await pause(gap);
        const timestamp = (start + turn * gap) / 1000;
        await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point], timestamp });
        await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
    }
    await device.detach();
}

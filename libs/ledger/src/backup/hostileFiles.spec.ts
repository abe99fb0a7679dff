import { spawnSync } from "node:child_process";
import { expect, it } from "vitest";

it.each([
    ["huge", "tooLarge"],
    ["lists", "tooDeep"],
    ["objects", "tooDeep"],
    ["emptyRows", "tooDeep"],
    ["numbers", "tooDeep"],
])("refuses an enormous file (%s) within 256 MB of memory", (name, code) => {
    const options = ["--max-old-space-size=256", "--import", "tsx"];
    const { stdout } = spawnSync(process.execPath, [...options, "../testing/hostileFile.ts", name], {
        cwd: import.meta.dirname,
        encoding: "utf8",
        timeout: 60_000,
    });
    expect(stdout.trim()).toBe(code);
});

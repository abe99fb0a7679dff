import { spawnSync } from "node:child_process";
import { expect, it } from "vitest";

it("refuses files past each limit within 256 MB of memory", () => {
    const options = ["--max-old-space-size=256", "--import", "tsx", "testing/oversizedFile.ts"];
    const { stdout } = spawnSync(process.execPath, options, {
        cwd: import.meta.dirname,
        encoding: "utf8",
        timeout: 60_000,
    });
    const codes = stdout
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line).code);
    expect(codes).toEqual([
        "tooLarge",
        "tooManyRows",
        "tooManyColumns",
        "unpacksTooLarge",
        "tooManyRows",
        "tooManyColumns",
    ]);
});

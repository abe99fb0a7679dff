import { execSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import manifest from "../../package.json";

// It installs first, as the real build does, so `prepare` runs again inside it.
const QUICK_BUILD = `
require("node:child_process").execSync("npm install");
const fs = require("node:fs");
fs.mkdirSync("dist");
fs.writeFileSync("dist/launcher.mjs", "#!/usr/bin/env node\\nconsole.log('serving')");
`;

let root, checkout, project;

function run(command, cwd) {
    const npmSettings = { npm_config_cache: join(root, "cache"), npm_config_offline: "true" };
    return execSync(command, { cwd, env: { ...process.env, ...npmSettings }, encoding: "utf8", stdio: "pipe" }).trim();
}

beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), "install-"));
    checkout = join(root, "app");
    project = join(root, "app-user");
    mkdirSync(project);
    writeFileSync(join(project, "package.json"), "{}");
    cpSync(new URL("buildForGitInstall.js", import.meta.url), join(checkout, "apps/launcher/buildForGitInstall.js"));
    writeFileSync(join(checkout, "build.js"), QUICK_BUILD);
    const scripts = { ...manifest.scripts, prepack: "node build.js" };
    writeFileSync(join(checkout, "package.json"), JSON.stringify({ ...manifest, scripts }));
});
afterEach(() => rmSync(root, { recursive: true }));

describe("the package, with a quick build in place of the site's", { timeout: 120_000 }, () => {
    test("gives its command when installed from a git URL", () => {
        run("git init && git add . && git -c user.name=Test -c user.email=test@example.com commit -m Start", checkout);
        run(`npm install git+${pathToFileURL(checkout)}`, project);
        expect(run("npx bill-splitter", project)).toBe("serving");
    });

    test("gives its command when packed and installed", () => {
        run("npm pack", checkout);
        run(`npm install ../app/${manifest.name}-${manifest.version}.tgz`, project);
        expect(run("npx bill-splitter", project)).toBe("serving");
    });

    test("builds nothing on an install in the checkout, wherever that is started", () => {
        run("npm install", checkout);
        run("npm --prefix ../app install", project);
        expect(existsSync(join(checkout, "dist"))).toBe(false);
    });
});

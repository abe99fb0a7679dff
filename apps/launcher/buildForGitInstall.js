// Installing from a git URL runs `prepare` and never `prepack`. So does every install in this checkout, which must
// build nothing. This runs before any dependency is there, so it is plain JavaScript.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";
import { sep } from "node:path";

const folderOf = (path) => realpathSync(path) + sep;
const installingProject = folderOf(process.env.npm_config_local_prefix ?? ".");

if (!installingProject.startsWith(folderOf("."))) execSync("npm run prepack", { stdio: "inherit" });

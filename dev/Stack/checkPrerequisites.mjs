// Plain JavaScript, because a Node that is too old cannot load the TypeScript that `npm run dev` runs next.
import { existsSync, readFileSync } from "node:fs";

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function findMissingPackage(directory) {
  const { dependencies } = JSON.parse(readFileSync(`${directory}/package.json`, "utf8"));
  return Object.keys(dependencies).find((name) => !existsSync(`${directory}/node_modules/${name}`));
}

const requiredMajorVersion = parseInt(readFileSync(".nvmrc", "utf8"), 10);
if (parseInt(process.versions.node, 10) < requiredMajorVersion) {
  exitWithMessage(`Tetherline needs Node ${requiredMajorVersion} or later, but this is Node ${process.versions.node}.`);
}
if (findMissingPackage("server")) exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
if (findMissingPackage(".")) exitWithMessage("The app's packages are missing. Run: npm ci");

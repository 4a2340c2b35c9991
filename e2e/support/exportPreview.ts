import { execFileSync } from "node:child_process";
import path from "node:path";

export const PREVIEW_DIRECTORY = path.resolve(".local/preview");

/** Exports the dev entry for the web. SKIP_EXPORT=1 reuses the last export, for runs in which only specs changed. */
export default function exportPreview(): void {
  if (process.env.SKIP_EXPORT) return;
  const options = ["--platform", "web", "--no-minify", "--max-workers", "2", "--output-dir", PREVIEW_DIRECTORY];
  execFileSync("npx", ["expo", "export", ...options], { cwd: "dev", stdio: ["ignore", "ignore", "inherit"] });
}

import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { after, describe, test } from "node:test";
import { readFiles } from "./moduleSources.ts";

// Expo exports only into the project.
mkdirSync(".expo", { recursive: true });
const outputDirectory = mkdtempSync(".expo/android-export-");
after(() => rmSync(outputDirectory, { recursive: true }));
execFileSync("npx", ["expo", "export", "--platform", "android", "--source-maps", "--output-dir", outputDirectory]);

const bundledFiles = readFiles(`${outputDirectory}/_expo/static/js/android/*.map`).flatMap(
  (sourceMap) => JSON.parse(sourceMap).sources,
);

describe("production bundle", () => {
  test("holds the Android services", () => {
    assert.ok(bundledFiles.includes("/src/Services/Android/createAndroidServices.ts"));
  });

  for (const directory of ["dev", "server"]) {
    test(`holds nothing from ${directory}/`, () => {
      assert.deepEqual(
        bundledFiles.filter((file) => file.startsWith(`/${directory}/`)),
        [],
      );
    });
  }
});

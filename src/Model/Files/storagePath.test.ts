import assert from "node:assert/strict";
import { posix } from "node:path";
import { test } from "node:test";
import * as fc from "fast-check";
import { getBaseName, getParentPath, isPathAccessible, isPathChangeable, joinPath } from "./storagePath.ts";

const plainName = fc.stringMatching(/^[b-z0-9ё請 &#%]{1,8}$/u);
const plainSegments = fc.array(plainName, { maxLength: 4 });
const anySegment = fc.oneof(plainName, fc.constantFrom("", ".", "..", "...", "Android", "data"), fc.string());

test("accepts every path of plain names", () => {
  fc.assert(fc.property(plainSegments, (segments) => isPathAccessible(segments.join("/"))));
});

test("an accessible path is already normalized and stays below the root", () => {
  fc.assert(
    fc.property(fc.array(anySegment, { minLength: 1, maxLength: 5 }), (segments) => {
      const path = segments.join("/");
      fc.pre(path !== "" && isPathAccessible(path));
      assert.equal(posix.resolve("/storage", path), `/storage/${path}`);
    }),
  );
});

test("refuses .. at any depth", () => {
  fc.assert(
    fc.property(
      plainSegments,
      plainSegments,
      (before, after) => !isPathAccessible([...before, "..", ...after].join("/")),
    ),
  );
});

test("refuses every absolute path", () => {
  fc.assert(fc.property(plainSegments, (segments) => !isPathAccessible(`/${segments.join("/")}`)));
});

test("refuses other apps' private files in any letter case, also with an invisible character", () => {
  const directory = fc.mixedCase(fc.constantFrom("Android/data", "Android/obb"));
  const invisibleText = fc.constantFrom("", "\u200b", "\u00ad", "\ufeff");
  fc.assert(
    fc.property(directory, fc.nat(11), invisibleText, plainSegments, (path, index, inserted, segments) => {
      return !isPathAccessible([path.slice(0, index) + inserted + path.slice(index), ...segments].join("/"));
    }),
  );
});

for (const path of ["Android", "Android/media", "Android/database", "Backup/Android/data", "..hidden", "a..b"]) {
  test(`accepts ${path}`, () => assert.equal(isPathAccessible(path), true));
}

for (const path of ["", "Android", "android"]) {
  test(`does not allow "${path}" to be changed`, () => assert.equal(isPathChangeable(path), false));
}

test("splits a joined path into its directory and its name", () => {
  fc.assert(
    fc.property(plainSegments, plainName, (segments, name) => {
      const path = joinPath(segments.join("/"), name);
      assert.deepEqual([getParentPath(path), getBaseName(path)], [segments.join("/"), name]);
    }),
  );
});

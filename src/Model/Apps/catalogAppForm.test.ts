import assert from "node:assert/strict";
import { test } from "node:test";
import {
  toCatalogAppUpdate,
  toCatalogAppValues,
  parsePackageName,
  parseVersionCode,
  validateConfigKey,
  validatePackageName,
  validateVersionCode,
} from "./catalogAppForm.ts";

for (const text of [
  " com.example.app\n",
  "https://play.google.com/store/apps/details?id=com.example.app&hl=de",
  "Try this app: https://play.google.com/store/apps/details?hl=de&id=com.example.app now",
  "market://details?id=com.example.app",
]) {
  test(`finds the package name in ${JSON.stringify(text)}`, () => {
    assert.equal(parsePackageName(text), "com.example.app");
  });
}

test("refuses an app's name as its package name", () => {
  assert.match(validatePackageName("Stock Count"), /package name such as/);
});

test("names the installer's package when the typed one differs", () => {
  assert.match(validatePackageName("com.example.other", "com.example.app"), /which is com\.example\.app/);
});

for (const text of ["1200", " 1 200 ", "1,200", "１２００"]) {
  test(`reads ${JSON.stringify(text)} as version code 1200`, () => assert.equal(parseVersionCode(text), 1200));
}

for (const text of ["", "4.2", "4,2", "-1", "0", "1e3", "9999999999"]) {
  test(`refuses ${JSON.stringify(text)} as a version code`, () => assert.ok(validateVersionCode(text)));
}

test("requires a new installer's version code to exceed the catalog's", () => {
  assert.match(validateVersionCode("4", 4), /above 4/);
});

test("refuses a config key that another entry has", () => {
  assert.ok(validateConfigKey(" depot ", [{ key: "depot", value: "North" }]));
});

test("an update holds only the changed fields", () => {
  const app = { label: "Stock Count", packageName: "com.fieldops.stock", versionCode: 4, managedConfig: [] };

  assert.deepEqual(toCatalogAppUpdate(app, { ...toCatalogAppValues(app), label: " Stock " }), { label: "Stock" });
});

test("reads a version code in the digits of another script", () => {
  assert.equal(parseVersionCode("٤٢"), 42);
});

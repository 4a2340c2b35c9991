import assert from "node:assert/strict";
import { test } from "node:test";
import { loadSettings, useSettingsStore } from "./settingsStore.ts";

function createStorage(items = new Map()) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

test("an empty storage gives the system theme and no mode", async () => {
  useSettingsStore.getState().setMode("agent");
  await loadSettings(createStorage());
  assert.partialDeepStrictEqual(useSettingsStore.getState(), { themePreference: "system", mode: null });
});

test("a changed setting is restored from its storage", async () => {
  const storage = createStorage();
  await loadSettings(storage);
  useSettingsStore.getState().setThemePreference("dark");
  await loadSettings(createStorage());

  await loadSettings(storage);

  assert.equal(useSettingsStore.getState().themePreference, "dark");
});

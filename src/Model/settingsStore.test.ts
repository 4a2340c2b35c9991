import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryStorage } from "../../dev/Simulator/memoryStorage.ts";
import { loadSettings, useSettingsStore } from "./settingsStore.ts";

test("an empty storage gives the system theme and no mode", async () => {
  useSettingsStore.getState().setMode("agent");
  await loadSettings(createMemoryStorage());
  assert.partialDeepStrictEqual(useSettingsStore.getState(), { themePreference: "system", mode: null });
});

test("a changed setting is restored from its storage", async () => {
  const storage = createMemoryStorage();
  await loadSettings(storage);
  useSettingsStore.getState().setThemePreference("dark");
  await loadSettings(createMemoryStorage());

  await loadSettings(storage);

  assert.equal(useSettingsStore.getState().themePreference, "dark");
});

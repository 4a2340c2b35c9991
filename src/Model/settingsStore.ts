import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";
import { PLACEHOLDER_STORAGE } from "./placeholderStorage.ts";

export type ThemePreference = "system" | "light" | "dark";
export type AppMode = "console" | "agent";

type Settings = {
  themePreference: ThemePreference;
  /** Null until the user chooses. */
  mode: AppMode | null;
};

type SettingsStore = Settings & {
  setThemePreference(themePreference: ThemePreference): void;
  setMode(mode: AppMode | null): void;
};

const DEFAULT_SETTINGS: Settings = { themePreference: "system", mode: null };

export const useSettingsStore = create<SettingsStore>()(
  persist(
    (set) => ({
      ...DEFAULT_SETTINGS,
      setThemePreference: (themePreference) => set({ themePreference }),
      setMode: (mode) => set({ mode }),
    }),
    {
      name: "settings",
      version: 1,
      storage: PLACEHOLDER_STORAGE,
      skipHydration: true,
      merge: (stored, current) => ({ ...current, ...DEFAULT_SETTINGS, ...(stored as Partial<Settings> | undefined) }),
    },
  ),
);

/** Reads the settings from `storage` and persists every later change there. */
export async function loadSettings(storage: KeyValueStorage): Promise<void> {
  useSettingsStore.persist.setOptions({ storage: createJSONStorage(() => storage) });
  await useSettingsStore.persist.rehydrate();
}

import { useState } from "react";
import type { FileEntry } from "../../../Model/Files/fileListing.ts";
import { getBaseName, getParentPath, ROOT_PATH } from "../../../Model/Files/storagePath.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

type BrowserState = {
  path: string;
  /** The directory that the user left by going up. */
  previousName: string | null;
  /** Null while the filter is closed. */
  filterText: string | null;
  selectedNames: ReadonlySet<string>;
};

type BrowserControls = {
  openDirectory(path: string): void;
  goUp(): void;
  setFilterText(filterText: string | null): void;
  selectEntries(entries: FileEntry[]): void;
  toggleSelection(entry: FileEntry): void;
};

function createState(path: string, previousName: string | null = null): BrowserState {
  return { path, previousName, filterText: null, selectedNames: new Set() };
}

/** The open directory with its filter and selection, which end when another directory opens. */
export function useBrowserState(): BrowserState & BrowserControls {
  const { haptics } = useServices();
  const [state, setState] = useState(() => createState(ROOT_PATH));
  return {
    ...state,
    openDirectory: (path) => setState(createState(path)),
    goUp: () => setState(({ path }) => createState(getParentPath(path), getBaseName(path))),
    setFilterText: (filterText) => setState((previous) => ({ ...previous, filterText, previousName: null })),
    selectEntries: (entries) =>
      setState((previous) => ({ ...previous, selectedNames: new Set(entries.map(({ name }) => name)) })),
    toggleSelection({ name }) {
      haptics.signalSelection();
      setState((previous) => {
        const selectedNames = new Set(previous.selectedNames);
        if (!selectedNames.delete(name)) selectedNames.add(name);
        return { ...previous, selectedNames };
      });
    },
  };
}

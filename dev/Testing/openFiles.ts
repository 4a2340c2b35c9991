import { act, screen, userEvent } from "@testing-library/react-native";
import type { Command, DeviceDetail } from "../../src/Api/types.ts";
import type { FileEntry } from "../../src/Model/Files/fileListing.ts";
import { createTimestamp, START_TIME } from "../StandIn/fixtures.ts";
import { stepCommand } from "../StandIn/Routes/commands.ts";
import { openDevice } from "./openDevice.ts";
import type { RenderedApp } from "./renderApp.tsx";

export type OpenedFiles = RenderedApp & {
  /** The commands of `type` that the console has sent, oldest first. */
  listSentCommands(type: Command["type"]): Command[];
  /** Reports `update` for the latest command of `type`, as the device would. */
  reportCommand(type: Command["type"], update: Parameters<typeof stepCommand>[2]): Promise<void>;
};

/** A name that ends with "/" is a directory. */
export function createEntry(name: string, sizeBytes = 2000): FileEntry {
  const kind = name.endsWith("/") ? "directory" : "file";
  return { name: name.replace(/\/$/, ""), kind, sizeBytes: kind === "file" ? sizeBytes : 0, modifiedAt: START_TIME };
}

export function createListing(entries: (string | FileEntry)[], totalCount = entries.length): Command["result"] {
  return {
    entries: entries.map((entry) => (typeof entry === "string" ? createEntry(entry) : entry)),
    totalCount,
    freeBytes: 41_000_000_000,
    totalBytes: 64_000_000_000,
  };
}

/** Opens the file browser of a device whose `directories`, by path, were listed five minutes ago. */
export async function openFiles(
  directories: Record<string, (string | FileEntry)[]>,
  device: Partial<DeviceDetail> = {},
): Promise<OpenedFiles> {
  const listings = Object.entries(directories).map(([path, entries]) => {
    const result = createListing(entries);
    return { type: "listDir", state: "succeeded", payload: { path }, result, finishedAt: createTimestamp(-300_000) };
  });
  const app = await openDevice({ name: "Van 7", ...device }, listings as Partial<Command>[]);
  await userEvent.press(screen.getByRole("button", { name: "Files" }));
  await screen.findByText(/ · listed /);

  const listSentCommands = (type: Command["type"]) =>
    app.standIn.state.commands.filter((command) => command.type === type).reverse();
  return {
    ...app,
    listSentCommands,
    reportCommand: (type, update) =>
      act(async () => void stepCommand(app.standIn, String(listSentCommands(type).at(-1)?.id), update)),
  };
}

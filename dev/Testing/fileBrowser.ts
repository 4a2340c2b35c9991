import { expect } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import type { Command } from "../../src/Api/types.ts";
import type { OpenedFiles } from "./openFiles.ts";
import { pressButton, pressControl } from "./userActions.ts";

export function findEntryRow(name: string): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name: new RegExp(`^${name}, (file|folder)`) });
}

export async function chooseEntryAction(name: string, action: string): Promise<void> {
  await pressButton(`Actions for ${name}`);
  await pressControl("menuitem", action);
}

/** Waits until the commands of `type` that the console has sent match `payloads`. */
export function waitForPayloads(app: OpenedFiles, type: Command["type"], payloads: object[]): Promise<void> {
  return waitFor(() => expect(app.listSentCommands(type).map(({ payload }) => payload)).toMatchObject(payloads));
}

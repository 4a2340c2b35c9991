import { appCommands } from "../apps/commands.ts";
import { fileCommands } from "../files/commands.ts";
import { locateCommand } from "../locations/command.ts";
import { applyPolicyCommand } from "../policies/command.ts";
import { startSessionCommand } from "../sessions/command.ts";
import type { CommandDefinition } from "./definition.ts";
import { deviceActionCommands } from "./deviceActions.ts";
import type { CommandType } from "./types.ts";

export const commandDefinitions: CommandDefinition[] = [
  ...deviceActionCommands,
  ...fileCommands,
  ...appCommands,
  locateCommand,
  applyPolicyCommand,
  startSessionCommand,
];

export function getCommandDefinition(type: CommandType): CommandDefinition {
  const definition = commandDefinitions.find((candidate) => candidate.type === type);
  if (!definition) throw new Error(`Command type "${type}" has no definition.`);
  return definition;
}

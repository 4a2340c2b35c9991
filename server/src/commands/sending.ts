import type { Admin } from "../auth/principals.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { lockDevice } from "../devices/queries.ts";
import { Problem } from "../http/problem.ts";
import { auditCommands } from "./auditing.ts";
import { findCommand, type CommandRow } from "./queries.ts";
import { insertCommands } from "./queue.ts";
import { getCommandDefinition } from "./registry.ts";
import type { CommandRequest } from "./schemas.ts";
import { assertCommandAvailable } from "./targets.ts";

/** Queues one command. Repeating a request returns the command that it created. */
export function sendCommand(
  scope: Scope,
  admin: Admin,
  deviceId: string,
  { id, type, payload: request }: CommandRequest,
): Promise<CommandRow> {
  const { orgId } = admin;
  return runTransaction(scope, async (transaction) => {
    const device = await lockDevice(transaction, orgId, deviceId);
    let command = await findCommand(transaction, orgId, id);

    if (!command) {
      await assertCommandAvailable(transaction, type, device);
      const preparedContent = await getCommandDefinition(type).prepare?.(transaction, { id, admin, device, request });
      const content = preparedContent ?? { subject: null, payload: request };
      const newCommand = { ...content, orgId, sender: admin, type, interactiveId: id };
      await auditCommands(transaction, "command.requested", await insertCommands(transaction, [device.id], newCommand));
      command = await findCommand(transaction, orgId, id);
    }

    if (command?.deviceId !== device.id || command.type !== type) throw new Problem("command_id_in_use");
    return command;
  });
}

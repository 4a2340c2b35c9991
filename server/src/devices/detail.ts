import { findCommandBlocker } from "../commands/availability.ts";
import { findLatestWipe } from "../commands/queries.ts";
import { getCommandTarget } from "../commands/targets.ts";
import { commandTypeSchema } from "../commands/types.ts";
import type { Scope } from "../database/scope.ts";
import { getGroup } from "../groups/queries.ts";
import { convertToPolicy, getPolicy } from "../policies/queries.ts";
import { getDevice } from "./queries.ts";
import type { DeviceDetail } from "./schemas.ts";

export async function getDeviceDetail(scope: Scope, orgId: string, deviceId: string): Promise<DeviceDetail> {
  const device = await getDevice(scope, orgId, deviceId);
  const [target, policy, group, latestWipe] = await Promise.all([
    getCommandTarget(scope, device),
    getPolicy(scope, orgId, device.policyId),
    device.groupId ? getGroup(scope, orgId, device.groupId) : null,
    findLatestWipe(scope, deviceId),
  ]);
  const blockedCommands = commandTypeSchema.options.flatMap((type) => {
    const reason = findCommandBlocker(type, target);
    return reason ? [{ type, reason }] : [];
  });
  return { ...device, groupName: group?.name ?? null, policy: convertToPolicy(policy), blockedCommands, latestWipe };
}

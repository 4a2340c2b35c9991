import { reportCommandStates, type ReportInput } from "../commands/reporting.ts";
import type { CommandRow } from "../commands/queries.ts";
import { createBatchedFunction } from "../database/batching.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { findDevicesBySecretHash } from "./authentication.ts";
import { checkInDevices, type CheckInInput } from "./checkIn.ts";
import type { CheckInResponse } from "./schemas.ts";

/** The operations that a whole fleet performs at once during a rollout or a reconnect. Each is batched. */
export type FleetOperations = {
  findDevice(secretHash: string): Promise<DeviceRow | null>;
  checkIn(input: CheckInInput): Promise<CheckInResponse>;
  reportCommandState(input: ReportInput): Promise<CommandRow>;
};

export function createFleetOperations(createScope: () => Scope): FleetOperations {
  return {
    findDevice: createBatchedFunction((secretHashes) => findDevicesBySecretHash(createScope(), secretHashes)),
    checkIn: createBatchedFunction((inputs) => checkInDevices(createScope(), inputs)),
    reportCommandState: createBatchedFunction((inputs) => reportCommandStates(createScope(), inputs)),
  };
}

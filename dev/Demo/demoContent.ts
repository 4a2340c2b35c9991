import type { Context } from "../../server/src/context.ts";
import type { AdminClient } from "../Stack/adminClient.ts";
import type { ManagedDevice } from "../Stack/managedDevice.ts";
import type { DemoDeviceName } from "./fleet.ts";

export type DemoFleet = {
  admin: AdminClient;
  devices: Record<DemoDeviceName, ManagedDevice>;
  /** For history that the API cannot create, such as an earlier check-in time. */
  server: Context;
};

/** Adds one feature's demo data to the enrolled fleet. It runs once for an organization, remembered by `name`. */
export type DemoContent = { name: string; add(fleet: DemoFleet): Promise<void> };

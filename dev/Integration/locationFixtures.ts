import { offsetCoordinate } from "../../src/Model/Location/geodesy.ts";
import { DEFAULT_POSITION } from "../Simulator/deviceState.ts";
import type { EnrolledPhone } from "./fixtures.ts";

export const INTERVAL_MIN = 5;

export function createPathOptions(phone: EnrolledPhone): { params: { path: { id: string } } } {
  return { params: { path: { id: phone.deviceId } } };
}

/** Moves the phone to each distance from the depot in turn, and advances its clock to the next fix. */
export async function deliverFixes(phone: EnrolledPhone, distancesM: number[], accuracyM = 10): Promise<void> {
  for (const distanceM of distancesM) {
    phone.store.setState({ position: { ...offsetCoordinate(DEFAULT_POSITION, distanceM, 90), accuracyM } });
    phone.clock.advance(Number(phone.store.getState().locationIntervalMs));
    await phone.waitUntilIdle();
  }
}

export async function restartAgent(phone: EnrolledPhone): Promise<void> {
  await phone.runner.restartAgent();
  await phone.waitUntilIdle();
}

export async function reconnectPhone(phone: EnrolledPhone): Promise<void> {
  phone.store.setState({ isOnline: true });
  await phone.synchronize();
}

import { jest } from "@jest/globals";
import { androidBackButton } from "../../src/Services/Android/androidBackButton.ts";
import type { Services } from "../../src/Services/Services.ts";
import { simulatedScanner } from "../Preview/scanner.tsx";
import { createFakePushChannel } from "../Simulator/fakePushChannel.ts";
import { createManualClock, type ManualClock } from "../Simulator/manualClock.ts";
import { createSimulatedDevice, type SimulatedDevice } from "../Simulator/simulatedDevice.ts";
import { START_TIME } from "../StandIn/fixtures.ts";
import { createStandIn, type StandIn } from "../StandIn/standIn.ts";
import type { StandInState } from "../StandIn/state.ts";

export type TestPhone = {
  standIn: StandIn;
  /** The phone that the app runs on. */
  simulator: SimulatedDevice;
  services: Services;
  clock: ManualClock;
};

/** A simulated phone on a manual clock, whose network leads to a new stand-in server. */
export function createTestPhone(state?: Partial<StandInState>): TestPhone {
  const clock = createManualClock(START_TIME);
  const standIn = createStandIn(clock, state);
  const simulator = createSimulatedDevice({ clock, fetch: standIn.fetch, pushChannel: createFakePushChannel() });
  let clipboardText = "";
  const services: Services = {
    ...simulator.services,
    appVersion: "1.2.3",
    backButton: androidBackButton,
    clipboard: { readText: async () => clipboardText, writeText: async (text) => void (clipboardText = text) },
    defaultServerUrl: "",
    filePicker: { pickFiles: jest.fn(async () => []) },
    fileSharing: { shareFile: jest.fn(async () => undefined), saveFiles: jest.fn(async () => true) },
    haptics: { signalSuccess: jest.fn(), signalSelection: jest.fn() },
    scanner: simulatedScanner,
    textSharing: { shareText: jest.fn(async () => undefined) },
  };
  return { standIn, simulator, services, clock };
}

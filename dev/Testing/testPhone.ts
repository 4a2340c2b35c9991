import { randomUUID } from "node:crypto";
import { jest } from "@jest/globals";
import type { Clock } from "../../src/Services/Clock.ts";
import type { KeyValueStorage } from "../../src/Services/KeyValueStorage.ts";
import type { Services } from "../../src/Services/Services.ts";
import { START_TIME } from "../StandIn/fixtures.ts";
import { createStandIn, type StandIn } from "../StandIn/standIn.ts";
import type { StandInState } from "../StandIn/state.ts";

export type TestPhone = {
  standIn: StandIn;
  services: Services;
  clock: Clock & { advance(durationMs: number): void };
  setConnected(isConnected: boolean): void;
};

function createStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createClock(): TestPhone["clock"] {
  let now = START_TIME;
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  return {
    now: () => now,
    schedule(delayMs, callback) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(durationMs) {
      now += durationMs;
      for (const timer of [...timers]) if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
    },
  };
}

export function createTestPhone(state?: Partial<StandInState>): TestPhone {
  const clock = createClock();
  const standIn = createStandIn(clock, state);
  const listeners = new Set<(isConnected: boolean) => void>();
  let clipboardText = "";
  const services = {
    appVersion: "1.2.3",
    clipboard: { readText: async () => clipboardText, writeText: async (text) => void (clipboardText = text) },
    clock,
    cryptography: { createUuid: randomUUID } as unknown as Services["cryptography"],
    defaultServerUrl: "",
    haptics: { signalSuccess: jest.fn(), signalSelection: jest.fn() },
    network: {
      fetch: standIn.fetch,
      onConnectivityChange(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    secureStorage: createStorage(),
    storage: createStorage(),
    textSharing: { shareText: jest.fn(async () => undefined) },
  } satisfies Partial<Services> as unknown as Services;
  function setConnected(isConnected: boolean): void {
    standIn.setReachable(isConnected);
    for (const listener of listeners) listener(isConnected);
  }
  return { standIn, services, clock, setConnected };
}

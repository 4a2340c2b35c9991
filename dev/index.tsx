import { registerRootComponent } from "expo";
import * as Clipboard from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { createAgent } from "../src/Agent/agent.ts";
import { App } from "../src/App.tsx";
import { systemClock } from "../src/Services/Clock.ts";
import type { Services } from "../src/Services/Services.ts";
import { createHostStorage, host } from "./Preview/host.ts";
import { simulatedScanner } from "./Preview/scanner.tsx";
import { createSimulatedDevice } from "./Simulator/simulatedDevice.ts";

const listeners = new Set<(isConnected: boolean) => void>();
host.watchConnectivity((isConnected) => listeners.forEach((listener) => listener(isConnected)));

const consoleServices: Partial<Services> = {
  appVersion: "Development",
  clipboard: {
    readText: () => Clipboard.getStringAsync(),
    writeText: async (text) => void (await Clipboard.setStringAsync(text)),
  },
  clock: systemClock,
  cryptography: { createUuid: () => randomUUID() } as Services["cryptography"],
  defaultServerUrl: host.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? "",
  haptics: { signalSuccess: () => undefined, signalSelection: () => undefined },
  network: {
    fetch: (input, init) => fetch(input, init),
    onConnectivityChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  },
  scanner: simulatedScanner,
  secureStorage: createHostStorage("secureStorage"),
  storage: createHostStorage("storage"),
  textSharing: { shareText: async (text) => void (await host.shareText(text)) },
};

const services = { ...createSimulatedDevice().services, ...consoleServices } as Services;
const agent = createAgent(services);

registerRootComponent(() => <App services={services} agent={agent} />);

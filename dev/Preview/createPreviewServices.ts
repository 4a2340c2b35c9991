import * as Clipboard from "expo-clipboard";
import type { Services } from "../../src/Services/Services.ts";
import type { SimulatedDevice } from "../Simulator/simulatedDevice.ts";
import { createHostFilePicker, createHostFileSharing } from "./fileServices.ts";
import { host } from "./host.ts";
import { openPanel } from "./panelStore.ts";
import { simulatedScanner } from "./scanner.tsx";

/** Adds what only the screens use to the services of the simulated device. */
export function createPreviewServices({ services, localFiles }: SimulatedDevice): Services {
  return {
    ...services,
    appVersion: "Development",
    backButton: host.backButton,
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    defaultServerUrl: host.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL ?? "",
    filePicker: createHostFilePicker(localFiles),
    fileSharing: createHostFileSharing(localFiles),
    haptics: { signalSuccess: () => undefined, signalSelection: () => undefined },
    permissions: {
      ...services.permissions,
      // The control panel stands in for Android's Settings app.
      async openSettings(screen) {
        await services.permissions.openSettings(screen);
        openPanel();
      },
    },
    scanner: simulatedScanner,
    textSharing: { shareText: async (text) => void (await host.shareText(text)) },
  };
}

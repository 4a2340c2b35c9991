import { registerRootComponent } from "expo";
import { createPreviewServices } from "./Preview/createPreviewServices.ts";
import { host } from "./Preview/host.ts";
import { closePanel, openPanel } from "./Preview/panelStore.ts";
import { Preview } from "./Preview/Preview.tsx";
import type { PreviewControls } from "./Preview/previewControls.ts";
import { presentQrCode } from "./Preview/scanner.tsx";
import { startAgentRunner, type AgentRunner } from "./Simulator/agentRunner.ts";
import { addSampleFiles } from "./Simulator/Files/sampleFiles.ts";
import { createSimulatedDevice } from "./Simulator/simulatedDevice.ts";

const device = createSimulatedDevice({ storage: host.storage });
const services = createPreviewServices(device);

const preview: PreviewControls = {
  openPanel,
  closePanel,
  presentQrCode,
  hangPlatformCall: (functionName) => device.store.setState({ faults: { [functionName]: "hang" } }),
  isFullyManaged: () => device.store.getState().capabilities.includes("deviceOwner"),
};
Object.assign(globalThis, { preview });

async function bootDevice(): Promise<AgentRunner> {
  await device.load();
  if (!device.store.getState().isWiped) addSampleFiles(device.fileTree, Date.now());
  host.watchConnectivity((isOnline) => device.store.setState({ isOnline }));
  return startAgentRunner(device);
}

const booting = bootDevice();

registerRootComponent(() => <Preview device={device} services={services} booting={booting} />);

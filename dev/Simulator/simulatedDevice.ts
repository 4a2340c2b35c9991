import { createStore } from "zustand/vanilla";
import { createSerialExecutor } from "../../src/Model/serialExecutor.ts";
import type { AgentServices } from "../../src/Services/AgentServices.ts";
import type { Clock } from "../../src/Services/Clock.ts";
import type { KeyValueStorage } from "../../src/Services/KeyValueStorage.ts";
import type { Permissions } from "../../src/Services/Permissions.ts";
import type { PushChannel } from "../../src/Services/PushChannel.ts";
import { createSimulatedPackages } from "./Apps/simulatedPackages.ts";
import { createDefaultState, FACTORY_STATE, type DeviceStore, type SimulatedDeviceState } from "./deviceState.ts";
import { createErasableStorage } from "./erasableStorage.ts";
import { FileTree } from "./Files/fileTree.ts";
import { createLocalFiles, type LocalFiles } from "./Files/localFiles.ts";
import { createSimulatedFileTransfer } from "./Files/simulatedFileTransfer.ts";
import { createSimulatedSharedStorage } from "./Files/simulatedSharedStorage.ts";
import { createMemoryStorage } from "./memoryStorage.ts";
import { createSimulatedScreen, type SimulatedScreen } from "./Screen/simulatedScreen.ts";
import { simulatedCryptography } from "./simulatedCryptography.ts";
import { createSimulatedDeviceControl } from "./simulatedDeviceControl.ts";
import { createSimulatedKiosk } from "./simulatedKiosk.ts";
import { createSimulatedLocationProvider } from "./simulatedLocationProvider.ts";
import { createSimulatedNetwork } from "./simulatedNetwork.ts";
import { createSimulatedNotifications } from "./simulatedNotifications.ts";
import { createSimulatedPermissions } from "./simulatedPermissions.ts";
import { createStreamPushChannel } from "./streamPushChannel.ts";
import { systemClock } from "./systemClock.ts";

const STATE_KEY = "simulator.device";

export type SimulatedDeviceOptions = {
  /** Overrides the defaults, which describe a phone that has granted nothing. A stored state overrides both. */
  state?: Partial<SimulatedDeviceState>;
  /** Keeps the device and the app's data between runs; see `load`. By default they last as long as the process. */
  storage?: KeyValueStorage;
  clock?: Clock;
  fetch?: typeof fetch;
  /** By default the server's event stream and the 15-minute poll. */
  pushChannel?: PushChannel;
};

export type SimulatedDevice = {
  /** A control panel or a test changes the device with `store.setState`. */
  store: DeviceStore;
  services: AgentServices & { permissions: Permissions };
  /** Shared storage and the app's own files. Both last only as long as the process. */
  fileTree: FileTree;
  localFiles: LocalFiles;
  /** What a remote session sees and operates. */
  screen: SimulatedScreen;
  /** Reads the state from `options.storage` and stores every later change there. Idempotent. */
  load(): Promise<void>;
  reboot(): void;
  /** Performs a factory reset. The hardware ID stays. */
  wipe(): Promise<void>;
  /** Erases the app's storage and restarts it, as "Clear storage" in Android's settings does. */
  clearAppData(): Promise<void>;
};

async function persistState(store: DeviceStore, storage: KeyValueStorage): Promise<void> {
  const runSerially = createSerialExecutor();
  const saveState = (): Promise<void> =>
    runSerially(() => storage.setItem(STATE_KEY, JSON.stringify(store.getState())));
  const storedState = JSON.parse((await storage.getItem(STATE_KEY)) ?? "{}") as Partial<SimulatedDeviceState>;
  store.setState({ ...storedState, isPoweredOn: true, foregroundPackage: null, isRinging: false, packagePrompt: null });
  store.subscribe(saveState);
  await saveState();
}

export function createSimulatedDevice(options: SimulatedDeviceOptions = {}): SimulatedDevice {
  const { clock = systemClock, storage: backingStorage = createMemoryStorage() } = options;
  const store = createStore<SimulatedDeviceState>(() => ({ ...createDefaultState(clock.now()), ...options.state }));
  const storage = createErasableStorage(backingStorage, "simulator.storage");
  const secureStorage = createErasableStorage(backingStorage, "simulator.secureStorage");
  const network = createSimulatedNetwork(store, options.fetch ?? ((input, init) => fetch(input, init)));
  const fileTree = new FileTree(() => clock.now());
  const localFiles = createLocalFiles();
  const screen = createSimulatedScreen(store);
  let loading: Promise<void> | undefined;

  function reboot(): void {
    store.setState({ isPoweredOn: false, foregroundPackage: null, isRinging: false });
    store.setState(({ rebootCount, passcode }) => ({
      isPoweredOn: true,
      isLocked: passcode !== null,
      rebootCount: rebootCount + 1,
    }));
  }

  async function restartWithoutAppData(change: Partial<SimulatedDeviceState>): Promise<void> {
    store.setState({ isPoweredOn: false });
    await Promise.all([storage.erase(), secureStorage.erase()]);
    store.setState({ ...change, isPoweredOn: true });
  }

  function wipe(): Promise<void> {
    fileTree.reset();
    return restartWithoutAppData({ ...FACTORY_STATE, isWiped: true });
  }

  return {
    store,
    services: {
      clock,
      cryptography: simulatedCryptography,
      deviceControl: createSimulatedDeviceControl(store, clock, { reboot, wipe }),
      fileTransfer: createSimulatedFileTransfer(localFiles, network),
      kiosk: createSimulatedKiosk(store),
      locationProvider: createSimulatedLocationProvider(store, clock),
      network,
      notifications: createSimulatedNotifications(store),
      packages: createSimulatedPackages(store, localFiles),
      permissions: createSimulatedPermissions(store),
      pushChannel: options.pushChannel ?? createStreamPushChannel({ clock, network }),
      screenSharing: screen.screenSharing,
      secureStorage,
      sharedStorage: createSimulatedSharedStorage(fileTree, localFiles, store),
      storage,
    },
    fileTree,
    localFiles,
    screen,
    async load() {
      if (options.storage) await (loading ??= persistState(store, options.storage));
    },
    reboot,
    wipe,
    clearAppData: () => restartWithoutAppData({ notices: [] }),
  };
}

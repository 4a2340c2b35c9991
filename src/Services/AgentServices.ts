import type { Clock } from "./Clock.ts";
import type { Cryptography } from "./Cryptography.ts";
import type { DeviceControl } from "./DeviceControl.ts";
import type { FileTransfer } from "./FileTransfer.ts";
import type { KeyValueStorage } from "./KeyValueStorage.ts";
import type { Kiosk } from "./Kiosk.ts";
import type { LocationProvider } from "./LocationProvider.ts";
import type { Network } from "./Network.ts";
import type { Notifications } from "./Notifications.ts";
import type { Packages } from "./Packages.ts";
import type { PushChannel } from "./PushChannel.ts";
import type { ScreenSharing } from "./ScreenSharing.ts";
import type { SharedStorage } from "./SharedStorage.ts";

/** Everything platform-specific that the agent uses. */
export type AgentServices = {
  clock: Clock;
  cryptography: Cryptography;
  deviceControl: DeviceControl;
  fileTransfer: FileTransfer;
  kiosk: Kiosk;
  locationProvider: LocationProvider;
  network: Network;
  notifications: Notifications;
  packages: Packages;
  pushChannel: PushChannel;
  screenSharing: ScreenSharing;
  /** For credentials. Keys hold only letters, digits, ".", "-" and "_". */
  secureStorage: KeyValueStorage;
  sharedStorage: SharedStorage;
  storage: KeyValueStorage;
};

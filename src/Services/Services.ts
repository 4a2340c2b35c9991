import type { AgentServices } from "./AgentServices.ts";
import type { BackButton } from "./BackButton.ts";
import type { FilePicker } from "./FilePicker.ts";
import type { FileSharing } from "./FileSharing.ts";
import type { Permissions } from "./Permissions.ts";
import type { Scanner } from "./Scanner.ts";

/** Everything platform-specific that the app uses. Each entry point builds one and passes it to `App`. */
export type Services = AgentServices & {
  appVersion: string;
  backButton: BackButton;
  clipboard: { readText(): Promise<string>; writeText(text: string): Promise<void> };
  /** Prefills the server address fields; empty when the build names no server. */
  defaultServerUrl: string;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: { signalSuccess(): void; signalSelection(): void };
  permissions: Permissions;
  scanner: Scanner;
  textSharing: { shareText(text: string): Promise<void> };
};

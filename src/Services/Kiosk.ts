/** Android's lock task mode, with this app as the home screen. Every function rejects with a `DeviceError`. */
export type Kiosk = {
  /** Allows only this app and `packageNames`, also after a restart. Idempotent. Requires `deviceOwner`. */
  startLockTask(packageNames: string[]): Promise<void>;
  /** Idempotent. Requires `deviceOwner`. */
  stopLockTask(): Promise<void>;
  openApp(packageName: string): Promise<void>;
  /** Returns the URI of an image. */
  readAppIcon(packageName: string): Promise<string>;
  /** Calls `listener` when Home is pressed in lock task mode, in any app. Returns a function that unsubscribes. */
  onHomePress(listener: () => void): () => void;
};

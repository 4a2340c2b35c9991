/** What a browser test can call on the page's global `preview`. */
export type PreviewControls = {
  openPanel(): void;
  closePanel(): void;
  presentQrCode(text: string): void;
  /** Makes every later call of the simulated platform function `functionName` stay pending. */
  hangPlatformCall(functionName: string): void;
  isFullyManaged(): boolean;
};

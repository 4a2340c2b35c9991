/** What a browser test can call on the page's global `preview`. */
export type PreviewControls = {
  openPanel(): void;
  closePanel(): void;
  presentQrCode(text: string): void;
  isFullyManaged(): boolean;
};

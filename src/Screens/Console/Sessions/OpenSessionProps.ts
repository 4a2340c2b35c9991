/** What the views of a session that has not ended have in common. */
export type OpenSessionProps = {
  deviceName: string;
  /** Why the latest poll failed; null after one that succeeded. */
  error: unknown;
  isEnding: boolean;
  onEnd: () => void;
  onBack: () => void;
};

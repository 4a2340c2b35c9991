/** The server that manages this device and the bearer token that the device presents to it. */
export type AgentCredential = { serverUrl: string; deviceSecret: string };

/**
 * Tells the agent when to check in: on a server event, after every reconnect and every 15 minutes.
 * A message carries no data, so a lost one only delays a command.
 */
export type PushChannel = {
  /** Starts delivery for `credential` and returns the token that identifies the channel. */
  register(credential: AgentCredential): Promise<string>;
  unregister(): Promise<void>;
  /** `handler` resolves when the triggered work is done and the device may sleep. Returns a function that unsubscribes. */
  onMessage(handler: () => Promise<void>): () => void;
};

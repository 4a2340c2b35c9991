/** A response whose body has been read to its end. */
export type TextResponse = { status: number; contentType: string | null; body: string };

export type Network = {
  /** Streams response bodies, which server-sent events require. */
  fetch: typeof fetch;
  /** Calls `listener` when the device gains or loses connectivity and returns a function that unsubscribes. */
  onConnectivityChange(listener: (isConnected: boolean) => void): () => void;
};

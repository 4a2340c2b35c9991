type Listener = (event?: unknown) => void;
type NativeFunction = (...args: never[]) => unknown;

export type FakeNativeModule = {
  /** Each call as `[functionName, ...arguments]`, oldest first. */
  calls: unknown[][];
  addListener(eventName: string, listener: Listener): { remove(): void };
  emit(eventName: string, event?: unknown): void;
};

/** Stands in for a Kotlin module of `modules/device-agent`: it has only `functions`, and records their calls. */
export function createFakeNativeModule(functions: Record<string, NativeFunction>): FakeNativeModule {
  const calls: unknown[][] = [];
  const subscriptions = new Set<{ eventName: string; listener: Listener }>();
  const recordingFunctions = Object.entries(functions).map(([name, implementation]) => [
    name,
    (...args: never[]) => {
      calls.push([name, ...args]);
      return implementation(...args);
    },
  ]);

  return {
    ...Object.fromEntries(recordingFunctions),
    calls,
    addListener(eventName: string, listener: Listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName: string, event?: unknown) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(event);
      }
    },
  };
}

/** Builds the error with which Expo Modules rejects when a Kotlin function throws. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(`Call to function 'Module.function' has been rejected.\n→ Caused by: ${message}`), {
    code,
  });
}

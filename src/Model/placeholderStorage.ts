/** zustand's `persist` requires a storage when a store is created, before the entry point has provided `Services`. */
export const PLACEHOLDER_STORAGE = {
  getItem: (): null => null,
  setItem: (): void => undefined,
  removeItem: (): void => undefined,
};

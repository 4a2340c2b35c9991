import { defineConfig } from "vitest/config";

// Each test file starts the server on a database of its own, which takes a while on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000, hookTimeout: 120_000, maxWorkers: 3 } });

import { readConfig } from "./config.ts";
import { startServer } from "./server.ts";

try {
  const server = await startServer(readConfig(process.env));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
} catch (error) {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(`The server could not start. ${cause instanceof Error ? cause.message : String(cause)}`);
  process.exit(1);
}

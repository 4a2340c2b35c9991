import { once } from "node:events";
import { createServer } from "node:net";
import { SetupError } from "./SetupError.ts";

/** Returns the port in the environment variable `variableName`, after checking that nothing listens on it. */
export async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupError(`${variableName} must be a port from 1 to 65535, but is "${process.env[variableName]}".`);
  }
  const probe = createServer().listen(port, "127.0.0.1");
  await once(probe, "listening").catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === "EADDRINUSE" ? "is in use" : `cannot be opened (${error.code})`;
    throw new SetupError(`Port ${port} ${reason}. Free it, or set ${variableName} to another port.`);
  });
  await once(probe.close(), "close");
  return port;
}

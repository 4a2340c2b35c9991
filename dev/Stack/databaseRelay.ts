import { once } from "node:events";
import net, { type AddressInfo } from "node:net";
import { pipeline } from "node:stream";

const DEFAULT_POSTGRES_PORT = 5432;

export type DatabaseRelay = {
  /** `databaseUrl` with the relay's address. */
  url: string;
  /** Breaks every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop(): Promise<void>;
  resume(): Promise<void>;
};

/** Forwards connections to PostgreSQL, so that a test can take the database from one server without stopping it. */
export async function startDatabaseRelay(databaseUrl: string): Promise<DatabaseRelay> {
  const target = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  const relay = net.createServer({ noDelay: true }, (socket) => {
    const upstream = net.connect({
      host: target.hostname,
      port: Number(target.port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const { port } = relay.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    async stop() {
      const closing = new Promise((resolve) => relay.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closing;
    },
    resume: async () => void (await once(relay.listen(port, "127.0.0.1"), "listening")),
  };
}

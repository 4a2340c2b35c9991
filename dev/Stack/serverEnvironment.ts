import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase } from "../../server/scripts/temporaryDatabase.ts";
import { MAIL_FROM, startMailServer, type MailServer } from "./mailServer.ts";

/** A server's configuration and external services. Several servers, or one that is restarted, can share an environment. */
export type ServerEnvironment = {
  variables: Record<"DATABASE_URL" | "FILE_STORE_DIRECTORY" | "LOG_LEVEL" | "MAIL_FROM" | "PORT" | "SMTP_URL", string>;
  mail: MailServer;
  dispose(): Promise<void>;
};

/** Creates an empty database, an empty file store and a mock SMTP server. */
export async function createTemporaryEnvironment(): Promise<ServerEnvironment> {
  const database = await createTemporaryDatabase();
  const fileStoreDirectory = await mkdtemp(path.join(tmpdir(), "tetherline-file-store-"));
  const mail = await startMailServer();
  return {
    variables: {
      DATABASE_URL: database.url,
      FILE_STORE_DIRECTORY: fileStoreDirectory,
      LOG_LEVEL: "error",
      MAIL_FROM,
      PORT: "0",
      SMTP_URL: mail.url,
    },
    mail,
    async dispose() {
      await Promise.all([database.drop(), rm(fileStoreDirectory, { recursive: true }), mail.stop()]);
    },
  };
}

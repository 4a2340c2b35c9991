import path from "node:path";
import { readConfig } from "../../server/src/config.ts";
import { startServer } from "../../server/src/server.ts";
import { DEMO_EMAIL } from "../Demo/organization.ts";
import { startDemo } from "../Demo/startDemo.ts";
import { allowLoopbackOrigins } from "./crossOrigin.ts";
import { prepareDatabase } from "./developmentDatabase.ts";
import { startExpo } from "./expoProcess.ts";
import { MAIL_FROM, startMailServer, type ReceivedMail } from "./mailServer.ts";
import { getFreePort } from "./ports.ts";
import { SetupError } from "./SetupError.ts";
import { stopServerAtOnce } from "./stopServer.ts";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/tetherline_dev";
const DATA_DIRECTORY = path.resolve(".local/dev");

function printMail({ recipient, subject, signInCode }: ReceivedMail): void {
  console.log(signInCode ? `Sign-in code for ${recipient}: ${signInCode}` : `Mail to ${recipient}: ${subject}`);
}

function printAddresses(previewUrl: string, serverUrl: string, deviceCount: number): void {
  const reverseCommands = [previewUrl, serverUrl]
    .map((url) => new URL(url).port)
    .map((port) => `adb reverse tcp:${port} tcp:${port}`);
  console.log(`
Tetherline is running. Ctrl-C stops it.

  Browser preview  ${previewUrl} (each tab is another phone)
  Server           ${serverUrl}
  Android phone    ${reverseCommands.join(" && ")}
  Demo login       ${DEMO_EMAIL} (${deviceCount} simulated devices; the sign-in code is printed here)
`);
}

async function runDevelopment(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const serverPort = await getFreePort("PORT", 3000);
  const expoPort = await getFreePort("EXPO_PORT", 8081);
  if (serverPort === expoPort) throw new SetupError(`PORT and EXPO_PORT must differ, but both are ${serverPort}.`);
  await prepareDatabase(databaseUrl);

  const stopSignal = new Promise<number>((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(0));
  });
  await using resources = new AsyncDisposableStack();

  const mail = await startMailServer();
  resources.defer(mail.stop);
  mail.onMail(printMail);

  const server = await startServer(
    readConfig({
      LOG_LEVEL: "warn",
      FILE_STORE_DIRECTORY: path.join(DATA_DIRECTORY, "file-store"),
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      MAIL_FROM,
      PORT: String(serverPort),
      SMTP_URL: mail.url,
    }),
  );
  resources.defer(() => stopServerAtOnce(server));
  allowLoopbackOrigins(server.httpServer);

  const expo = startExpo(expoPort, server.url);
  resources.defer(expo.stop);
  const demo = await startDemo(server, DATA_DIRECTORY);
  resources.defer(demo.stop);

  if (await expo.waitUntilReady()) printAddresses(expo.url, server.url, demo.deviceCount);
  process.exitCode = await Promise.race([stopSignal, expo.exit]);
}

try {
  await runDevelopment();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  // The devices of a demo that failed halfway would keep the process alive.
  process.exit(1);
}

import { afterAll, beforeAll, expect, test } from "vitest";
import { jobs } from "../../src/jobs/jobs.ts";
import { runJob } from "../../src/jobs/scheduler.ts";
import { startServer } from "../../src/server.ts";
import { createDevice, createOwner, listAuditEntries, sendCommand } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let secondServer;

beforeAll(async () => {
  const { config, clock, logger } = server.context;
  secondServer = await startServer(config, { clock, logger });
});

afterAll(() => secondServer.stop());

async function runJobsOnBothServers() {
  for (const job of jobs) await Promise.all([server, secondServer].map(({ context }) => runJob(context, job)));
}

async function countAuditEntries(owner, action) {
  return (await listAuditEntries(owner)).filter((entry) => entry.action === action).length;
}

test("expires a command once when two servers run the job together", async () => {
  const owner = await createOwner(server);
  await sendCommand(owner, await createDevice(owner), "lock");
  server.advanceClock({ hours: 24 });

  await runJobsOnBothServers();

  expect(await countAuditEntries(owner, "command.expired")).toBe(1);
});

test("purges a retired device once when two servers run the job together", async () => {
  const owner = await createOwner(server);
  await owner.post(`/devices/${(await createDevice(owner)).id}/retire`).expect(200);
  server.advanceClock({ days: 31 });

  await runJobsOnBothServers();

  expect(await countAuditEntries(owner, "device.purged")).toBe(1);
});

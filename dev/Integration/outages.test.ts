import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import http from "node:http";
import { beforeEach, describe, test } from "node:test";
import { readConfig } from "../../server/src/config.ts";
import { purgeFiles } from "../../server/src/files/store.ts";
import { runJob } from "../../server/src/jobs/scheduler.ts";
import { startServer } from "../../server/src/server.ts";
import { readData } from "../../src/Api/client.ts";
import { hasProblemCode } from "../../src/Api/errors.ts";
import { signUpOwner } from "../Stack/adminClient.ts";
import { startDatabaseRelay } from "../Stack/databaseRelay.ts";
import { connectPhone, createDeployment, deferCleanup, waitUntil, waitUntilSucceeded } from "./processFixtures.ts";

let deployment, server, admin;

beforeEach(async () => {
  deployment = await createDeployment();
});

async function startSignedInServer(variables = {}) {
  server = await deployment.startServer(variables);
  admin = await signUpOwner({ url: server.url, mail: deployment.mail });
}

/** Returns a `fetch` that, once armed, causes a fault just before the agent's next `succeeded` report. */
function createFaultTrigger(causeFault) {
  const { promise: fault, resolve } = Promise.withResolvers();
  let isArmed = false;
  return {
    fault,
    arm: () => void (isArmed = true),
    async fetch(url, init) {
      if (isArmed && String(init?.body).includes('"succeeded"')) {
        isArmed = false;
        resolve(await causeFault());
      }
      return fetch(url, init);
    },
  };
}

/** Sends the headers and the first part of a body, and leaves the request open. */
async function startRequest(path, headers, firstPart) {
  const request = http.request(server.url + path, {
    method: "POST",
    headers: { ...headers, Authorization: `Bearer ${admin.token}`, Expect: "100-continue" },
  });
  deferCleanup(() => request.destroy());
  await once(request, "continue");
  request.write(firstPart);
  return request;
}

describe("a killed server", () => {
  beforeEach(() => startSignedInServer());

  test("finishes a rollout after its restart, with one command per device", async () => {
    const trigger = createFaultTrigger(() => server.stop("SIGKILL"));
    await Promise.all(Array.from({ length: 8 }, () => connectPhone(admin, server.url, trigger.fetch)));
    const policy = await admin.getDefaultPolicy();
    const params = { path: { id: policy.id } };
    trigger.arm();
    await admin.api.PUT("/policies/{id}", { params, body: { ...policy, cameraAllowed: false } });
    await trigger.fault;

    await deployment.startServer({}, server);

    await waitUntil(async () => (await readData(admin.api.GET("/policies/{id}", { params }))).rollout.applied === 8);
    const query = "SELECT state, count(*)::int FROM commands WHERE payload ->> 'version' = '2' GROUP BY state";
    await waitUntil(async () =>
      (await deployment.database.query(query)).rows.every(({ state }) => state !== "running"),
    );
    assert.deepEqual((await deployment.database.query(query)).rows, [{ state: "succeeded", count: 8 }]);
  });

  test("has the partial file of an upload purged", async () => {
    const listFiles = () => readdir(deployment.variables.FILE_STORE_DIRECTORY);
    const request = await startRequest(`/files?sizeBytes=1000&sha256=${"0".repeat(64)}`, {}, "first part");
    await waitUntil(async () => (await listFiles()).length === 1);
    await Promise.all([once(request, "error"), server.stop("SIGKILL")]);
    const clock = { now: () => new Date(Date.now() + 3 * 60 * 60_000) };
    const laterServer = await startServer(readConfig(deployment.variables), { clock });
    deferCleanup(laterServer.stop);

    await runJob(laterServer.context, { intervalMs: 0, run: purgeFiles });

    assert.deepEqual(await listFiles(), []);
  });
});

describe("a database outage", () => {
  let relay;

  beforeEach(async () => {
    relay = await startDatabaseRelay(deployment.variables.DATABASE_URL);
    deferCleanup(relay.stop);
    await startSignedInServer({ DATABASE_URL: relay.url });
  });

  test("is answered with 503", async () => {
    await relay.stop();

    await assert.rejects(admin.api.GET("/devices"), (error) => hasProblemCode(error, "service_unavailable"));
  });

  test("loses no result and repeats no command, without a restart of server or agent", async () => {
    const trigger = createFaultTrigger(relay.stop);
    const phone = await connectPhone(admin, server.url, trigger.fetch);
    const id = randomUUID();
    trigger.arm();
    const params = { path: { id: phone.deviceId } };
    await admin.api.POST("/devices/{id}/commands", { params, body: { id, type: "reboot", payload: {} } });
    await trigger.fault;
    await assert.rejects(admin.api.GET("/health"));

    await relay.resume();

    await waitUntilSucceeded(admin, id);
    assert.equal(phone.store.getState().rebootCount, 1);
  });
});

describe("SIGTERM", () => {
  beforeEach(() => startSignedInServer());

  test("closes event streams and lets a request in flight finish", async () => {
    const stream = await fetch(`${server.url}/events`, { headers: { Authorization: `Bearer ${admin.token}` } });
    const request = await startRequest("/groups", { "Content-Type": "application/json" }, '{"name":');

    const exit = server.stop("SIGTERM");
    await stream.text();
    const [response] = await once(request.end('"Yard"}'), "response");
    await exit;

    assert.equal(response.resume().statusCode, 200);
  });
});

import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { hasProblemCode } from "../../src/Api/errors.ts";
import { createNodeApiClient, signUpOwner } from "../Stack/adminClient.ts";
import { connectPhone, createDeployment, waitUntil, waitUntilSucceeded } from "./processFixtures.ts";

let deployment, firstServer, secondServer, admin;

// Both start on the empty database at once, so each test also shows that migrations run under a lock.
beforeEach(async () => {
  deployment = await createDeployment();
  [firstServer, secondServer] = await Promise.all([deployment.startServer(), deployment.startServer()]);
  admin = await signUpOwner({ url: firstServer.url, mail: deployment.mail });
});

async function listListenerProcessIds() {
  const { rows } = await deployment.database.query(
    "SELECT pid FROM pg_stat_activity WHERE application_name = 'tetherline-events' AND datname = current_database()",
  );
  return rows.map(({ pid }) => pid);
}

test("a command sent through one process wakes an agent on the other", async () => {
  const phone = await connectPhone(admin, secondServer.url);

  await waitUntilSucceeded(admin, (await admin.sendCommand(phone.deviceId, { type: "lock", payload: {} })).id);

  assert.equal(phone.store.getState().isLocked, true);
});

test("a command sent while the LISTEN connections are down still reaches the agent", async () => {
  const phone = await connectPhone(admin, secondServer.url);
  await waitUntil(async () => (await listListenerProcessIds()).length === 2);
  await deployment.database.query("SELECT pg_terminate_backend(unnest($1::int[]))", [await listListenerProcessIds()]);

  await waitUntilSucceeded(admin, (await admin.sendCommand(phone.deviceId, { type: "lock", payload: {} })).id);

  assert.equal(phone.store.getState().isLocked, true);
});

test("signing out through one process closes the console's stream on the other", async () => {
  const stream = await fetch(`${secondServer.url}/events`, { headers: { Authorization: `Bearer ${admin.token}` } });

  await admin.api.POST("/auth/sign-out");

  assert.match(await stream.text(), /^: connected/);
});

test("both processes count toward one rate limit", async () => {
  const requestCode = ({ url }) =>
    createNodeApiClient(url).POST("/auth/code", { body: { email: "yard@fieldops.example" } });
  for (let count = 1; count <= 5; count++) await requestCode(firstServer);

  await assert.rejects(requestCode(secondServer), (error) => hasProblemCode(error, "rate_limited"));
});

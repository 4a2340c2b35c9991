import assert from "node:assert/strict";
import { test } from "node:test";
import { Agent, request } from "undici";
import { createTestCertificate } from "../Stack/testCertificate.ts";
import { createDeployment, deferCleanup } from "./processFixtures.ts";

test("serves HTTPS with the configured certificate", async () => {
  const { certificate, variables, dispose } = await createTestCertificate();
  deferCleanup(dispose);
  const server = await (await createDeployment()).startServer(variables);
  const dispatcher = new Agent({ connect: { ca: certificate } });
  deferCleanup(() => dispatcher.destroy());

  const { body } = await request(`https://${new URL(server.url).host}/health`, { dispatcher });

  assert.deepEqual(await body.json(), { status: "ok" });
});

test("refuses to start with plain HTTP on every interface", async () => {
  const deployment = await createDeployment();

  await assert.rejects(deployment.startServer({ HOST: "0.0.0.0" }), /exited with code 1 before listening/);
});

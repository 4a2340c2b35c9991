import { expect, test } from "vitest";
import {
  createEmail,
  createEnrollmentRequest,
  createEnrollmentToken,
  createOwner,
  PIN_HASH,
  updatePolicy,
} from "../support/factories.ts";
import { createClient, useTestServer } from "../support/testServer.ts";

const server = useTestServer();

test("logs requests without any token, code, secret or PIN hash", async () => {
  const email = createEmail();
  await server.anonymous.post("/auth/code", { email }).expect(204);
  const signInCode = server.mail.getLastCode();
  const { body: session } = await server.anonymous.post("/auth/verify", { email, code: signInCode }).expect(200);
  const owner = await createOwner(server);
  await updatePolicy(owner, { kioskExitPinHash: PIN_HASH });
  const enrollment = createEnrollmentRequest((await createEnrollmentToken(owner)).code);
  await server.anonymous.post("/enroll", enrollment).expect(200);
  await createClient(server.url, enrollment.deviceSecret).post("/agent/checkin", {}).expect(400);
  await server.anonymous.post("/enroll").type("json").send(JSON.stringify(enrollment).slice(0, -1)).expect(400);

  // A timestamp or a process ID could contain the six digits of the sign-in code by chance.
  const log = server.logLines.join("").replace(/"(time|pid)":\d+/g, "");

  expect(log).toContain("/agent/checkin");
  const secrets = [session.token, owner.token, enrollment.code, enrollment.deviceSecret, PIN_HASH];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${signInCode}\\b`));
});

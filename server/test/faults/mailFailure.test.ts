import { beforeEach, expect, test } from "vitest";
import { createEmail } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let email;

beforeEach(() => {
  email = createEmail();
});

const requestCode = () => server.anonymous.post("/auth/code", { email });

test("reports that a sign-in code could not be sent", async () => {
  server.mail.isFailing = true;

  expect((await requestCode()).body.code).toBe("mail_unavailable");
});

test("keeps a delivered code valid when its replacement cannot be sent", async () => {
  await requestCode().expect(204);
  const code = server.mail.getLastCode();
  server.mail.isFailing = true;

  await requestCode().expect(503);

  expect((await server.anonymous.post("/auth/verify", { email, code })).status).toBe(200);
});

test("sends a code after the outage to a user who kept trying during it", async () => {
  server.mail.isFailing = true;
  for (let attempt = 1; attempt <= 20; attempt++) await requestCode();

  server.mail.isFailing = false;

  expect((await requestCode()).status).toBe(204);
});

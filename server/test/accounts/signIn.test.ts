import { expect, test } from "vitest";
import { createEmail, createOwner } from "../support/factories.ts";
import { createClient, useTestServer } from "../support/testServer.ts";

const server = useTestServer();

async function requestCode(email) {
  await server.anonymous.post("/auth/code", { email }).expect(204);
  return server.mail.getLastCode();
}

const verifyCode = (email, code) => server.anonymous.post("/auth/verify", { email, code });
const createWrongCode = (code) => (code === "000000" ? "000001" : "000000");

test("exchanges the mailed code for a working token", async () => {
  const email = createEmail();
  const { body } = await verifyCode(email, await requestCode(email));

  expect((await createClient(server.url, body.token).get("/account")).body).toEqual({ email, membership: null });
});

test("ignores letter case and surrounding spaces in the address", async () => {
  const code = await requestCode("  Dispatch@FieldOps.Example ");

  expect((await verifyCode("dispatch@fieldops.example", code)).status).toBe(200);
});

test("ignores the invisible characters of a pasted address", async () => {
  const code = await requestCode("\u202aYard@fieldops.example\u202c");

  expect((await verifyCode("yard@fieldops.example", code)).status).toBe(200);
});

test.each([
  ["a space", (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
  ["a dash and a line break", (code) => `${code.slice(0, 3)}-${code.slice(3)}\n`],
  ["full-width digits", (code) => code.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])],
])("accepts a code with %s", async (_, formatCode) => {
  const email = createEmail();

  expect((await verifyCode(email, formatCode(await requestCode(email)))).status).toBe(200);
});

test("rejects a wrong code", async () => {
  const email = createEmail();

  expect((await verifyCode(email, createWrongCode(await requestCode(email)))).body.code).toBe("code_incorrect");
});

test("rejects a code after 10 minutes", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  server.advanceClock({ minutes: 10 });

  expect((await verifyCode(email, code)).body.code).toBe("code_expired");
});

test("rejects a code that was used", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await verifyCode(email, code);

  expect((await verifyCode(email, code)).body.code).toBe("code_expired");
});

test("accepts the right code on the fifth attempt", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  for (let attempt = 1; attempt <= 4; attempt++) await verifyCode(email, createWrongCode(code));

  expect((await verifyCode(email, code)).status).toBe(200);
});

test("rejects the right code on the sixth attempt, also after concurrent guesses", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, createWrongCode(code))));

  expect((await verifyCode(email, code)).body.code).toBe("code_attempts_exceeded");
});

test("limits the codes sent to one address and says how long to wait", async () => {
  const email = createEmail();
  for (let count = 1; count <= 5; count++) await requestCode(email);

  const { body } = await server.anonymous.post("/auth/code", { email });

  expect(body).toMatchObject({ code: "rate_limited", retryAfterSec: expect.any(Number) });
});

test("answers a known and an unknown address alike", async () => {
  const owner = await createOwner(server);

  const known = await server.anonymous.post("/auth/code", { email: owner.email });
  const unknown = await server.anonymous.post("/auth/code", { email: createEmail() });

  expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
});

test.each(["dispatch", "a@b", "a@fieldops.example, b@fieldops.example", "a@fieldops.example\r\nBcc: b@x.example"])(
  "rejects the address %j",
  async (email) => {
    expect((await server.anonymous.post("/auth/code", { email })).body.errors[0].field).toBe("email");
  },
);

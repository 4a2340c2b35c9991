import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { routes } from "../../src/routes.ts";
import { callRoute, operationCases } from "../access/operationCases.ts";
import { createDevice, createEnrollmentRequest, createOwner, createPolicyInput } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const SEED = 20270110;
const RUNS_PER_OPERATION = 25;
const PLACEHOLDER = "malformed value";

/** JSON texts that no field accepts. They are spliced into the body, because JSON.stringify cannot nest this deep. */
const MALFORMED_JSON = [
  '"a\\u0000b"',
  '"\\ud800"',
  "1e308",
  "-1e999",
  "9007199254740993",
  `${"[".repeat(20_000)}${"]".repeat(20_000)}`,
  JSON.stringify("x".repeat(70_000)),
];

const MALFORMED_QUERY_VALUES = ["a\0b", "9".repeat(5_000)];

/** An error report is stored whatever its text, because the agent would resend a refused one forever. */
const LENIENT_FIELDS = ["reportCommandState.error"];

/** Valid bodies of operations that have no access case. */
const SAMPLE_BODIES = {
  requestSignInCode: { email: "it@fieldops.example" },
  verifySignInCode: { email: "it@fieldops.example", code: "123456" },
  enrollDevice: createEnrollmentRequest("7K4MQ9XD"),
  createPolicy: createPolicyInput({ kioskPackages: ["com.example.stock"] }),
  sendInvite: { email: "yard@fieldops.example", serverUrl: "https://mdm.fieldops.example" },
};

const server = useTestServer();

async function arrangeRequest(route) {
  const owner = await createOwner(server);
  const device = await createDevice(owner);
  const request = (await operationCases[route.operationId]?.({ owner, device })) ?? {
    body: SAMPLE_BODIES[route.operationId],
  };
  return { request, caller: request.caller ?? (route.access === "device" ? device : owner) };
}

/** Returns a copy of `value` for each field or element at any depth, with that one replaced by the placeholder. */
function listVariants(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) =>
    [PLACEHOLDER, ...listVariants(value[key])].map((child) => Object.assign(structuredClone(value), { [key]: child })),
  );
}

function checkRejections(arbitrary, sendRequest) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    const { status, type } = await sendRequest(input);
    expect([Math.floor(status / 100), type]).toEqual([4, "application/problem+json"]);
  });
  return fc.assert(property, { seed: SEED, numRuns: RUNS_PER_OPERATION, endOnFailure: true });
}

test.each(routes.filter(({ body }) => body))("$operationId rejects a malformed value in its body", async (route) => {
  const { request, caller } = await arrangeRequest(route);
  const declaredVariants = Object.keys(route.body.shape ?? {})
    .filter((field) => !LENIENT_FIELDS.includes(`${route.operationId}.${field}`))
    .map((field) => ({ ...request.body, [field]: PLACEHOLDER }));
  const variants = [PLACEHOLDER, ...declaredVariants, ...listVariants(request.body)];

  await checkRejections(
    fc.tuple(fc.constantFrom(...variants), fc.constantFrom(...MALFORMED_JSON)),
    ([variant, json]) => {
      const body = JSON.stringify(variant).replace(JSON.stringify(PLACEHOLDER), () => json);
      return callRoute(caller, route, { ...request, body, headers: { "Content-Type": "application/json" } });
    },
  );
});

test.each(routes.filter(({ query }) => query))("$operationId rejects a malformed query value", async (route) => {
  const { request, caller } = await arrangeRequest(route);
  const field = fc.constantFrom(...Object.keys(route.query.shape));

  await checkRejections(fc.tuple(field, fc.constantFrom(...MALFORMED_QUERY_VALUES)), ([name, value]) =>
    callRoute(caller, route, { ...request, query: { ...request.query, [name]: value } }),
  );
});

test.each(routes.filter(({ query }) => query?.shape.cursor))("$operationId rejects a forged cursor", async (route) => {
  const { request, caller } = await arrangeRequest(route);
  const sortKey = fc.constantFrom(null, {}, [], 1e308, 0.5, "a\0b", ["a\0b", randomUUID()], ["a", 7], [[[]]]);

  await checkRejections(sortKey, (key) => {
    const cursor = Buffer.from(JSON.stringify(key)).toString("base64url");
    return callRoute(caller, route, { ...request, query: { ...request.query, cursor } });
  });
});

test.each(routes.filter(({ params }) => params))("$operationId rejects a malformed path parameter", async (route) => {
  const { request, caller } = await arrangeRequest(route);
  const field = fc.constantFrom(...Object.keys(route.params.shape));

  await checkRejections(fc.tuple(field, fc.constantFrom("%00", "%E0%A4%A", "9".repeat(2_000))), ([name, value]) =>
    callRoute(caller, route, { ...request, params: { ...request.params, [name]: value } }),
  );
});

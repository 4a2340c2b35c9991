import { beforeAll, describe, expect, test } from "vitest";
import { routes } from "../../src/routes.ts";
import { createAdmin, createDevice, createOwner, createUser } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";
import { callRoute, operationCases, unscopedOperations } from "./operationCases.ts";

const server = useTestServer();
let foreignOwner, foreignDevice;

beforeAll(async () => {
  foreignOwner = await createOwner(server);
  foreignDevice = await createDevice(foreignOwner);
});

const listRoutes = (...accessLevels) => routes.filter(({ access }) => accessLevels.includes(access));
const protectedRoutes = listRoutes("user", "admin", "owner", "device");

describe("credentials", () => {
  test.each(protectedRoutes)("$operationId refuses a request without a token", async (route) => {
    expect((await callRoute(server.anonymous, route)).body.code).toBe("unauthorized");
  });

  test.each(listRoutes("user", "admin", "owner"))("$operationId refuses a device credential", async (route) => {
    expect((await callRoute(foreignDevice, route)).body.code).toBe("unauthorized");
  });

  test.each(listRoutes("device"))("$operationId refuses an administrator's token", async (route) => {
    expect((await callRoute(foreignOwner, route)).body.code).toBe("unauthorized");
  });

  test.each(listRoutes("admin", "owner"))("$operationId refuses a user without an organization", async (route) => {
    expect((await callRoute(await createUser(server), route)).body.code).toBe("organization_required");
  });

  test.each(listRoutes("owner"))("$operationId refuses an administrator who is not the owner", async (route) => {
    expect((await callRoute(await createAdmin(foreignOwner), route)).body.code).toBe("owner_required");
  });
});

describe("isolation", () => {
  const scopedRoutes = protectedRoutes.filter(({ operationId }) => !unscopedOperations.includes(operationId));

  test.each(scopedRoutes)("$operationId serves its own organization or device and no other", async (route) => {
    const owner = await createOwner(server);
    const device = await createDevice(owner);
    expect(operationCases, "add the operation to a *.cases.ts file").toHaveProperty(route.operationId);
    const request = await operationCases[route.operationId]({ owner, device });
    const isAgentRoute = route.access === "device";

    const foreignResponse = await callRoute(isAgentRoute ? await createDevice(owner) : foreignOwner, route, request);
    const ownResponse = await callRoute(request.caller ?? (isAgentRoute ? device : owner), route, request);

    expect(ownResponse.status, ownResponse.text).toBeLessThan(300);
    if (request.privateText) {
      expect(ownResponse.text).toContain(request.privateText);
      expect(foreignResponse.text).not.toContain(request.privateText);
    } else {
      expect(foreignResponse.body.code).toBe("not_found");
    }
  });
});

import { expect, test } from "vitest";
import { createBatchedFunction } from "../src/database/batching.ts";
import { createDevice, createOwner, getCommand, sendCommand } from "./support/factories.ts";
import { useTestServer } from "./support/testServer.ts";

const server = useTestServer();

test("joins concurrent calls into one batch", async () => {
  const getBatchSize = createBatchedFunction(async (inputs) => inputs.map(() => inputs.length));

  expect(await Promise.all(["a", "b", "c"].map(getBatchSize))).toEqual([3, 3, 3]);
});

test("fails only the call with the bad input", async () => {
  const parseJson = createBatchedFunction(async (inputs) => inputs.map((input) => JSON.parse(input)));

  const results = await Promise.allSettled(["1", "{", "3"].map(parseJson));

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test("gives each device of a batch its own commands", async () => {
  const owners = [await createOwner(server), await createOwner(server)];
  const devices = await Promise.all(owners.map((owner) => createDevice(owner)));
  const commands = await Promise.all(owners.map((owner, index) => sendCommand(owner, devices[index], "lock")));
  const rows = await server.database.selectFrom("devices").selectAll().execute();

  const responses = await Promise.all(
    devices.map(({ id, state }) => {
      const report = { ...state, isCharging: false };
      return server.context.fleetOperations.checkIn({ device: rows.find((row) => row.id === id), report });
    }),
  );

  expect(responses.map((response) => response.commands)).toMatchObject(commands.map(({ id }) => [{ id }]));
});

test("applies two reports of one command in one batch in order", async () => {
  const owner = await createOwner(server);
  const device = await createDevice(owner);
  const command = await sendCommand(owner, device, "lock");

  await Promise.all(
    ["succeeded", "running"].map((state) =>
      server.context.fleetOperations.reportCommandState({
        deviceId: device.id,
        commandId: command.id,
        report: { state },
      }),
    ),
  );

  expect((await getCommand(owner, command)).state).toBe("succeeded");
});

import { beforeEach, describe, expect, test } from "vitest";
import {
  createAdmin,
  createDevice,
  createOwner,
  getCommand,
  requestCommand,
  sendCommand,
} from "../support/factories.ts";
import { computeDigest, createEntry, finishDownload, startUpload, storeFile } from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

async function reportListing(path, names) {
  const command = await sendCommand(owner, device, "listDir", { path });
  const entries = names.map((name) => createEntry(name));
  const result = { entries, totalCount: entries.length, freeBytes: 1, totalBytes: 2 };
  await device.report(command, "succeeded", { result });
  return command;
}

async function reportListingFailure(path, errorCode) {
  await device.report(await sendCommand(owner, device, "listDir", { path }), "failed", { errorCode });
}

async function getDirectory(path, admin = owner) {
  return (await admin.get(`/devices/${device.id}/directory`).query({ path }).expect(200)).body;
}

async function listDeviceAudit() {
  const { body } = await device.get("/agent/audit").expect(200);
  return body.items.filter(({ commandType }) => commandType).map(({ commandType, detail }) => [commandType, detail]);
}

describe("listings", () => {
  test("has no listing of a directory that was never opened", async () => {
    expect(await getDirectory("DCIM")).toEqual({ listing: null, listedAt: null, failure: null, isRefreshing: false });
  });

  test("returns the latest listing of the path with its time", async () => {
    await reportListing("A & B #1", ["old.txt"]);
    await reportListing("A & B #1", ["new.txt"]);
    await reportListing("", ["other.txt"]);

    expect(await getDirectory("A & B #1")).toMatchObject({
      listing: { entries: [{ name: "new.txt" }] },
      listedAt: server.now.toISOString(),
    });
  });

  test("deletes an older listing of the same path", async () => {
    const older = await reportListing("DCIM", []);

    await reportListing("DCIM", []);

    await owner.get(`/commands/${older.id}`).expect(404);
  });

  test("keeps the listing readable while a refresh waits", async () => {
    await reportListing("DCIM", ["a.jpg"]);

    await sendCommand(owner, device, "listDir", { path: "DCIM" });

    expect(await getDirectory("DCIM")).toMatchObject({ listing: { totalCount: 1 }, isRefreshing: true });
  });

  test("keeps the listing when a refresh fails", async () => {
    await reportListing("DCIM", ["a.jpg"]);

    await reportListingFailure("DCIM", "timeout");

    expect(await getDirectory("DCIM")).toMatchObject({ listing: { totalCount: 1 }, failure: { errorCode: "timeout" } });
  });

  test("drops the listing of a directory that no longer exists", async () => {
    await reportListing("DCIM", ["a.jpg"]);

    await reportListingFailure("DCIM", "path_not_found");

    expect(await getDirectory("DCIM")).toMatchObject({ listing: null, failure: { errorCode: "path_not_found" } });
  });

  test("queues one listing of a path for each administrator", async () => {
    const admin = await createAdmin(owner);

    for (const sender of [owner, admin, owner]) await sendCommand(sender, device, "listDir", { path: "DCIM" });

    expect((await device.checkIn()).commands).toHaveLength(2);
  });

  test("stores a listing in which one name is malformed", async () => {
    await reportListing("", ["half \ud83d.txt"]);

    expect((await getDirectory("")).listing.entries[0].name).toBe("half \ufffd.txt");
  });

  test("keeps listings out of the command history", async () => {
    await reportListing("", []);

    expect((await owner.get(`/devices/${device.id}/commands`)).body.items).toEqual([]);
  });

  test("keeps listings out of the audit log", async () => {
    await reportListing("", []);

    expect(await listDeviceAudit()).toEqual([]);
  });
});

describe("requests", () => {
  test("does not replace an entry unless the request says so", async () => {
    const command = await sendCommand(owner, device, "rename", { path: "a.txt", newName: "b.txt" });

    expect(command.payload.onConflict).toBe("fail");
  });

  test("gives the agent the digest that the store verified", async () => {
    const content = Buffer.from("price list");
    await startUpload(owner, device, await storeFile(owner, content));

    expect((await device.checkIn()).commands[0].payload).toMatchObject(computeDigest(content));
  });

  test("refuses a path with a NUL character", async () => {
    const { body } = await requestCommand(owner, device, "listDir", { path: "a\0b" });

    expect(body.errors[0].field).toBe("payload.path");
  });

  test("refuses a file command for a device without all-files access", async () => {
    await device.checkIn({ capabilities: ["deviceAdmin"] });

    expect((await requestCommand(owner, device, "listDir", { path: "" })).body.code).toBe("needs_all_files");
  });

  test("asks the agent to stop a running transfer", async () => {
    const command = await startUpload(owner, device, await storeFile(owner));

    await owner.post(`/commands/${command.id}/cancel`).expect(200);

    expect((await getCommand(owner, command)).cancelRequested).toBe(true);
  });

  test("lists only the caller's open file changes", async () => {
    const payload = { directoryPath: "", name: "Reports" };
    const openCommand = await sendCommand(owner, device, "mkdir", payload);
    await sendCommand(await createAdmin(owner), device, "mkdir", payload);
    await sendCommand(owner, device, "listDir", { path: "" });
    await finishDownload(owner, device);

    const { body } = await owner.get(`/devices/${device.id}/file-commands`);

    expect(body.items.map(({ id }) => id)).toEqual([openCommand.id]);
  });
});

describe("audit", () => {
  test.each([
    ["mkdir", { directoryPath: "Documents", name: "Reports" }, "Documents/Reports"],
    ["rename", { path: "Documents/Old", newName: "Reports" }, "Documents/Old → Reports"],
    ["delete", { path: "Documents/Reports", kind: "directory" }, "Documents/Reports"],
  ])("shows the device user the path of a %s", async (type, payload, detail) => {
    const command = await sendCommand(owner, device, type, payload);

    await device.report(command, "succeeded", { result: { entry: createEntry("Reports", "directory") } });

    expect(await listDeviceAudit()).toEqual([[type, detail]]);
  });

  test("shows the device user a download", async () => {
    await finishDownload(owner, device);

    expect(await listDeviceAudit()).toEqual([["download", "Documents/prices.pdf"]]);
  });

  test("records the name that an upload received when both files were kept", async () => {
    const command = await startUpload(owner, device, await storeFile(owner));

    await device.report(command, "succeeded", { result: { entry: createEntry("prices (1).pdf") } });

    expect(await listDeviceAudit()).toEqual([["upload", "Documents/prices (1).pdf"]]);
  });
});

import { beforeEach, describe, expect, test } from "vitest";
import {
  createAdmin,
  createDevice,
  createOwner,
  getCommand,
  listAuditEntries,
  requestCommand,
  sendCommand,
} from "../support/factories.ts";
import { finishDownload, startDownload, storeFile } from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const PATH = "Documents/prices.pdf";

const server = useTestServer();
let owner, admin, device, download;

beforeEach(async () => {
  owner = await createOwner(server);
  admin = await createAdmin(owner);
  device = await createDevice(owner);
  download = await startDownload(owner, device);
});

const requestDeletion = (target = device) => requestCommand(admin, target, "delete", { path: PATH, kind: "file" });

async function requestUpload(onConflict) {
  const { id: fileId } = await storeFile(admin);
  return requestCommand(admin, device, "upload", {
    directoryPath: "Documents",
    name: "PRICES.pdf",
    onConflict,
    fileId,
  });
}

describe("while another administrator downloads a file", () => {
  test.each([
    ["deleting it", "delete", { path: PATH, kind: "file" }],
    ["deleting its directory", "delete", { path: "Documents", kind: "directory" }],
    ["renaming it", "rename", { path: PATH, newName: "old.pdf" }],
    ["renaming its directory", "rename", { path: "Documents", newName: "Old" }],
    ["renaming a file over it", "rename", { path: "Documents/b.pdf", newName: "prices.pdf", onConflict: "replace" }],
  ])("%s is refused", async (_, type, payload) => {
    expect((await requestCommand(admin, device, type, payload)).body.code).toBe("download_in_progress");
  });

  test("an upload that replaces it in another letter case is refused", async () => {
    expect((await requestUpload("replace")).body.code).toBe("download_in_progress");
  });

  test("an upload that keeps both files is accepted", async () => {
    expect((await requestUpload("keepBoth")).status).toBe(200);
  });

  test("deleting a directory with a shorter name is accepted", async () => {
    expect((await requestCommand(admin, device, "delete", { path: "Document", kind: "directory" })).status).toBe(200);
  });

  test("deleting the same path on another device is accepted", async () => {
    expect((await requestDeletion(await createDevice(owner))).status).toBe(200);
  });

  test("a second download of it gets a copy of its own", async () => {
    const { command } = await finishDownload(admin, device);

    await device.report(download, "failed", { errorCode: "network_error" });

    expect((await admin.get(`/commands/${command.id}/file`)).status).toBe(200);
  });

  test("cancelling a second download leaves the first one running", async () => {
    const secondDownload = await sendCommand(admin, device, "download", { path: PATH });

    await admin.post(`/commands/${secondDownload.id}/cancel`).expect(200);

    expect(await getCommand(owner, download)).toMatchObject({ state: "running", cancelRequested: false });
  });
});

describe("after another administrator has stopped a download", () => {
  beforeEach(async () => {
    await admin.post(`/commands/${download.id}/cancel`).expect(200);
    await device.report(download, "cancelled");
  });

  test("its file can be deleted", async () => {
    expect((await requestDeletion()).status).toBe(200);
  });

  test("the audit log names who stopped it", async () => {
    const entries = (await listAuditEntries(owner)).filter(({ commandType }) => commandType === "download");

    expect(entries).toMatchObject([
      { action: "command.requested", actorName: owner.email },
      { action: "command.stopRequested", actorName: admin.email },
      { action: "command.cancelled", actorType: "device" },
    ]);
  });
});

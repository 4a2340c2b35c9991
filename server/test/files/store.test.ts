import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir, readdir, rm } from "node:fs/promises";
import http from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { getContentPath } from "../../src/files/content.ts";
import { MAX_FILE_BYTES } from "../../src/files/schemas.ts";
import { releaseFile, retainFile } from "../../src/files/store.ts";
import { createDevice, createOwner, requestCommand } from "../support/factories.ts";
import {
  computeDigest,
  createEntry,
  finishDownload,
  isOnDisk,
  postContent,
  sendUpload,
  startDownload,
  startUpload,
  storeFile,
} from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
const UPLOAD_RESULT = { result: { entry: createEntry("prices.pdf") } };
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

/** Without a Content-Length header, Node sends the body in chunks. */
function openUpload(sizeBytes, headers = {}) {
  const url = `${server.url}/files?sizeBytes=${sizeBytes}&sha256=${"0".repeat(64)}`;
  return http.request(url, { method: "POST", headers: { Authorization: `Bearer ${owner.token}`, ...headers } });
}

async function readProblem(request) {
  const [response] = await once(request, "response");
  const problem = await json(response);
  request.on("error", () => {}).destroy();
  return problem;
}

async function listPartialFiles() {
  return (await readdir(server.fileStoreDirectory)).filter((name) => name.endsWith(".part"));
}

function listStoredFiles() {
  return server.database.selectFrom("storedFiles").selectAll().where("orgId", "=", owner.orgId).execute();
}

describe("receiving", () => {
  test.each([0, 1, 3_000_000])("gives the target device the %i bytes that were stored", async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    const command = await startUpload(owner, device, await storeFile(owner, content));

    const { body } = await device.get(`/agent/commands/${command.id}/file`).responseType("blob").expect(200);

    expect(computeDigest(body)).toEqual(computeDigest(content));
  });

  test.each([
    ["SHA-256", { sha256: "0".repeat(64) }],
    ["size", { sizeBytes: 3 }],
  ])("discards content with another %s than declared", async (_field, overrides) => {
    const content = Buffer.from("price list");

    const { body } = await postContent(owner, "/files", content, { ...computeDigest(content), ...overrides });

    expect(body.code).toBe("checksum_mismatch");
    expect([await listStoredFiles(), await listPartialFiles()]).toEqual([[], []]);
  });

  test.each([
    ["sizeBytes", MAX_FILE_BYTES + 1, {}],
    ["Content-Length", 1, { "Content-Length": 150_000_000 }],
  ])("refuses a %s over the limit before the body arrives", async (_source, sizeBytes, headers) => {
    const request = openUpload(sizeBytes, headers);

    request.flushHeaders();

    expect(await readProblem(request)).toMatchObject({ status: 413, code: "file_too_large" });
  });

  test("stops a body without Content-Length at the limit", { timeout: 30_000 }, async () => {
    const request = openUpload(1);

    Readable.from(Array(101).fill(Buffer.alloc(1_000_000))).pipe(request);

    expect((await readProblem(request)).code).toBe("file_too_large");
    expect(await listPartialFiles()).toEqual([]);
  });

  test("removes the partial file when the connection drops", async () => {
    const request = openUpload(2000).on("error", () => {});
    request.write(Buffer.alloc(1000));
    await expect.poll(listPartialFiles).toHaveLength(1);

    request.destroy();

    await expect.poll(listStoredFiles).toEqual([]);
    expect(await listPartialFiles()).toEqual([]);
  });

  test("accepts one file for a download command", async () => {
    const route = `/agent/commands/${(await startDownload(owner, device)).id}/file`;
    await postContent(device, route, Buffer.from("first")).expect(200);

    await postContent(device, route, Buffer.from("second")).expect(409);
  });

  test("accepts no file from a device for another type of command", async () => {
    const command = await startUpload(owner, device, await storeFile(owner));

    await postContent(device, `/agent/commands/${command.id}/file`, Buffer.from("log")).expect(404);
  });
});

describe("serving", () => {
  test("refuses to send another organization's file to a device", async () => {
    const file = await storeFile(await createOwner(server));

    const { body } = await requestCommand(owner, device, "upload", { directoryPath: "", name: "a", fileId: file.id });

    expect(body.code).toBe("file_expired");
  });

  test("stops serving a device when its command has finished", async () => {
    const command = await startUpload(owner, device, await storeFile(owner));

    await device.report(command, "failed", { errorCode: "storage_full" });

    await device.get(`/agent/commands/${command.id}/file`).expect(404);
  });

  test("serves a download only after its success is audited", async () => {
    const command = await startDownload(owner, device);

    await postContent(device, `/agent/commands/${command.id}/file`, Buffer.from("log")).expect(200);

    await owner.get(`/commands/${command.id}/file`).expect(404);
  });

  test("serves a download again within 24 hours", async () => {
    const { command } = await finishDownload(owner, device, Buffer.from("log"));
    await owner.get(`/commands/${command.id}/file`).expect(200);

    server.advanceClock({ hours: 23 });
    await server.runJobs();

    expect((await owner.get(`/commands/${command.id}/file`).responseType("blob")).body.toString()).toBe("log");
  });

  test("says that a download has expired after 24 hours", async () => {
    const { command } = await finishDownload(owner, device);

    server.advanceClock({ hours: 24 });

    expect((await owner.get(`/commands/${command.id}/file`)).body.code).toBe("file_expired");
  });

  test("says that a download has expired when its content is missing from disk", async () => {
    const { command, file } = await finishDownload(owner, device);

    await rm(getContentPath(server.context.config, file.id));

    expect((await owner.get(`/commands/${command.id}/file`)).body.code).toBe("file_expired");
  });
});

describe("retention", () => {
  async function isKeptAfter(duration, file) {
    server.advanceClock(duration);
    await server.runJobs();
    return isOnDisk(server, file);
  }

  test("removes a file that no command used within 2 hours", async () => {
    expect(await isKeptAfter({ hours: 2 }, await storeFile(owner))).toBe(false);
  });

  test("removes the other expired files when one cannot be deleted", async () => {
    const [undeletableFile, file] = [await storeFile(owner), await storeFile(owner)];
    const path = getContentPath(server.context.config, undeletableFile.id);
    // A directory in place of the file makes its deletion fail, also for root.
    await rm(path);
    await mkdir(path);
    onTestFinished(() => rm(path, { recursive: true }));

    expect(await isKeptAfter({ hours: 2 }, file)).toBe(false);
  });

  test("keeps a file while its command waits for the device", async () => {
    const file = await storeFile(owner);
    await sendUpload(owner, device, file);

    expect(await isKeptAfter({ hours: 23 }, file)).toBe(true);
  });

  test("removes a file when its command expires", async () => {
    const file = await storeFile(owner);
    await sendUpload(owner, device, file);

    expect(await isKeptAfter({ hours: 24 }, file)).toBe(false);
  });

  test("removes a file that reached the device", async () => {
    const file = await storeFile(owner);
    await device.report(await startUpload(owner, device, file), "succeeded", UPLOAD_RESULT);

    expect(await isKeptAfter({ minutes: 1 }, file)).toBe(false);
  });

  test("keeps the file of a failed upload for a retry", async () => {
    const file = await storeFile(owner);
    await device.report(await startUpload(owner, device, file), "failed", { errorCode: "storage_full" });

    expect(await isKeptAfter({ minutes: 30 }, file)).toBe(true);
  });

  test("removes an expired download", async () => {
    const { file } = await finishDownload(owner, device);

    expect(await isKeptAfter({ hours: 24 }, file)).toBe(false);
  });

  test("removes the file of a download that failed after it arrived", async () => {
    const command = await startDownload(owner, device);
    const { body: file } = await postContent(device, `/agent/commands/${command.id}/file`, Buffer.from("log"));
    await device.report(command, "failed", { errorCode: "interrupted" });

    expect(await isKeptAfter({ minutes: 1 }, file)).toBe(false);
  });

  test("keeps a file without an expiry, even after an upload used it", async () => {
    const file = await storeFile(owner);
    await retainFile(server.createScope(), owner.orgId, file.id, null);
    await device.report(await startUpload(owner, device, file), "succeeded", UPLOAD_RESULT);

    expect(await isKeptAfter({ days: 20 }, file)).toBe(true);
  });

  test("removes a file without an expiry once it is released", async () => {
    const file = await storeFile(owner);
    await retainFile(server.createScope(), owner.orgId, file.id, null);

    await releaseFile(server.createScope(), file.id);

    expect(await isKeptAfter({ minutes: 1 }, file)).toBe(false);
  });
});

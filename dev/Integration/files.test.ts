import assert from "node:assert/strict";
import { createHash, randomBytes } from "node:crypto";
import { beforeEach, describe, test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { PARTIAL_FILE_NAME } from "../../src/Model/Files/fileName.ts";
import { server, startEnrolledPhone } from "./fixtures.ts";

let phone, tree;

beforeEach(async () => {
  phone = await startEnrolledPhone();
  tree = phone.fileTree;
});

const computeSha256 = (content) => createHash("sha256").update(content).digest("hex");
const callServer = (path, init) =>
  fetch(`${server.url}${path}`, { ...init, headers: { Authorization: `Bearer ${phone.admin.token}` } });

async function createUploadPayload(name, text, onConflict) {
  const body = Buffer.from(text);
  const response = await callServer(`/files?sizeBytes=${body.length}&sha256=${computeSha256(body)}`, {
    method: "POST",
    body,
  });
  return { directoryPath: "Documents", name, fileId: (await response.json()).id, onConflict };
}

async function uploadFile(name, text, onConflict) {
  return phone.runCommand("upload", await createUploadPayload(name, text, onConflict));
}

/** Resolves when an upload has written part of its file and hangs. `delivery` is the push message that started it. */
async function startStalledUpload(context) {
  const { promise: stalled, resolve: reportStall } = Promise.withResolvers();
  context.mock.method(phone.services.sharedStorage, "importFile", (_fileUri, path) => {
    tree.addFile(path, "ne");
    reportStall();
    return new Promise(() => {});
  });
  const payload = await createUploadPayload("prices.csv", "new");
  await phone.admin.sendCommand(phone.deviceId, { type: "upload", payload });
  const delivery = phone.services.pushChannel.deliverMessage();
  await stalled;
  return { delivery };
}

async function downloadFile(name) {
  const { id } = await phone.runCommand("download", { path: `Documents/${name}` });
  return Buffer.from(await (await callServer(`/commands/${id}/file`)).arrayBuffer());
}

function interceptFileRequest(answerRequest) {
  phone.intercept((request) => (request.summary.startsWith("file") ? answerRequest(request) : request.send()));
}

function assertOnlyOriginalRemains() {
  assert.deepEqual(tree.listNames("Documents"), ["prices.csv"]);
  assert.equal(tree.readText("Documents/prices.csv"), "original");
  assert.deepEqual(phone.localFiles.listUris(), []);
}

test("downloads the current bytes of a 0-byte upload that was edited on the device", async () => {
  const { result } = await uploadFile("notes.txt", "");
  tree.addFile("Documents/notes.txt", "edited");

  assert.deepEqual([result.entry.name, result.entry.sizeBytes], ["notes.txt", 0]);
  assert.equal((await downloadFile("notes.txt")).toString(), "edited");
});

test("keeps the name and SHA-256 through upload, list, rename, download and delete", async () => {
  const name = "Счёт & 請求 #2 50%.pdf";
  const content = randomBytes(200_000);

  await uploadFile(name, content);
  const listing = await phone.runCommand("listDir", { path: "Documents" });
  await phone.runCommand("rename", { path: `Documents/${name}`, newName: `№1 ${name}` });
  const downloaded = await downloadFile(`№1 ${name}`);
  await phone.runCommand("delete", { path: `Documents/№1 ${name}`, kind: "file" });

  assert.equal(listing.result.entries[0].name, name);
  assert.equal(computeSha256(downloaded), computeSha256(content));
  assert.deepEqual([tree.listNames("Documents"), phone.localFiles.listUris()], [[], []]);
});

describe("uploading over an existing file", () => {
  beforeEach(() => tree.addFile("Documents/prices.csv", "original"));

  test("replaces it when Replace was chosen", async () => {
    await uploadFile("prices.csv", "new", "replace");

    assert.deepEqual([tree.listNames("Documents"), tree.readText("Documents/prices.csv")], [["prices.csv"], "new"]);
  });

  test("keeps both when that was chosen", async () => {
    await uploadFile("prices.csv", "new", "keepBoth");

    assert.deepEqual(tree.listNames("Documents"), ["prices (1).csv", "prices.csv"]);
  });

  test("fails without a choice, also in another letter case", async () => {
    assert.equal((await uploadFile("PRICES.csv", "new")).errorCode, "name_conflict");
    assertOnlyOriginalRemains();
  });

  test("leaves it intact when the connection drops halfway", async () => {
    const chunks = [new TextEncoder().encode("new c")];
    const pull = (controller) =>
      chunks.length > 0 ? controller.enqueue(chunks.pop()) : controller.error(new TypeError("Connection lost"));
    interceptFileRequest(async () => new Response(new ReadableStream({ pull })));

    assert.equal((await uploadFile("prices.csv", "new content", "replace")).errorCode, "network_error");
    assertOnlyOriginalRemains();
  });

  test("leaves it intact when the bytes arrive damaged", async () => {
    interceptFileRequest(async () => new Response("neW"));

    assert.equal((await uploadFile("prices.csv", "new", "replace")).errorCode, "checksum_mismatch");
    assertOnlyOriginalRemains();
  });

  test("leaves it intact when the disk fills up during the transfer", async () => {
    interceptFileRequest((request) => {
      tree.capacityBytes = "original".length + 2;
      return request.send();
    });

    assert.equal((await uploadFile("prices.csv", "new content", "replace")).errorCode, "storage_full");
    assertOnlyOriginalRemains();
  });

  test("leaves it intact when the administrator cancels the transfer", async () => {
    interceptFileRequest(async (request) => {
      const { data } = await phone.admin.api.GET("/devices/{id}/file-commands", {
        params: { path: { id: phone.deviceId } },
      });
      await phone.cancelCommand(data.items[0].id);
      await phone.getAgent().synchronize();
      return request.send();
    });

    assert.equal((await uploadFile("prices.csv", "new", "replace")).state, "cancelled");
    assertOnlyOriginalRemains();
  });
});

test("does not overwrite a file that appears during the transfer", async () => {
  interceptFileRequest((request) => {
    tree.addFile("Documents/prices.csv", "original");
    return request.send();
  });

  assert.equal((await uploadFile("prices.csv", "new")).errorCode, "name_conflict");
  assertOnlyOriginalRemains();
});

test("transfers nothing to a device that has no space for the file", async () => {
  tree.capacityBytes = 2;

  assert.equal((await uploadFile("prices.csv", "new")).errorCode, "storage_full");
  assert.equal(phone.requests.includes("file"), false);
});

test("removes the partial file of an upload that a power loss interrupted", async () => {
  tree.addFile(`Documents/${PARTIAL_FILE_NAME}`, "ne");

  await uploadFile("prices.csv", "new");

  assert.deepEqual(tree.listNames("Documents"), ["prices.csv"]);
});

test("removes a partial file when the agent restarts, without another upload", async (context) => {
  await startStalledUpload(context);

  await phone.runner.restartAgent();
  await phone.waitUntilIdle();

  assert.deepEqual(tree.listNames("Documents"), []);
});

test("keeps the device awake for as long as a transfer may take", async (context) => {
  const { delivery } = await startStalledUpload(context);

  phone.clock.advance(59 * 60_000);

  assert.equal(await Promise.race([delivery.then(() => "released"), setImmediate("held")]), "held");
});

for (const [path, errorCode] of [
  ["Movies/survey.mp4", "file_too_large"],
  ["Movies/gone.mp4", "path_not_found"],
  ["Movies", "path_not_found"],
  ["Android/data/app/secret.db", "path_not_accessible"],
]) {
  test(`refuses to download ${path} with ${errorCode}`, async () => {
    tree.addFile("Movies/survey.mp4", 100_000_001);
    tree.addFile("Android/data/app/secret.db", "private");

    assert.equal((await phone.runCommand("download", { path })).errorCode, errorCode);
  });
}

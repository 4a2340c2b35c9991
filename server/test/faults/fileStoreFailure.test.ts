import { rm, writeFile } from "node:fs/promises";
import { beforeEach, expect, test } from "vitest";
import { createOwner } from "../support/factories.ts";
import { postContent } from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const CONTENT = Buffer.from("price list");

const server = useTestServer();
let owner;

// A regular file in place of the directory makes every write fail, also for root.
beforeEach(async () => {
  owner = await createOwner(server);
  await rm(server.fileStoreDirectory, { recursive: true });
  await writeFile(server.fileStoreDirectory, "");
});

test("fails an upload while the file store is unusable", async () => {
  expect((await postContent(owner, "/files", CONTENT)).body.code).toBe("internal_error");
});

test("logs why the upload failed, although its clean-up fails too", async () => {
  await postContent(owner, "/files", CONTENT).expect(500);

  expect(server.logLines.findLast((line) => line.includes("The server failed"))).toContain("EEXIST");
});

test("accepts uploads again once the file store is repaired", async () => {
  await postContent(owner, "/files", CONTENT).expect(500);

  await rm(server.fileStoreDirectory);

  expect((await postContent(owner, "/files", CONTENT)).status).toBe(200);
});

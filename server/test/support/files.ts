import { createHash } from "node:crypto";
import { readdir } from "node:fs/promises";
import { sendCommand } from "./factories.ts";

export const BINARY_HEADERS = { "Content-Type": "application/octet-stream" };

export function computeDigest(content) {
  return { sizeBytes: content.length, sha256: createHash("sha256").update(content).digest("hex") };
}

export function postContent(actor, route, content, digest = computeDigest(content)) {
  return actor.post(route).query(digest).set(BINARY_HEADERS).send(content);
}

export async function storeFile(admin, content = Buffer.from("price list")) {
  return (await postContent(admin, "/files", content).expect(200)).body;
}

export async function isOnDisk(server, file) {
  return (await readdir(server.fileStoreDirectory)).some((name) => name.startsWith(file.id));
}

export function sendUpload(admin, device, file) {
  return sendCommand(admin, device, "upload", { directoryPath: "Documents", name: "prices.pdf", fileId: file.id });
}

export async function startUpload(admin, device, file) {
  const command = await sendUpload(admin, device, file);
  await device.report(command, "running");
  return command;
}

export async function startDownload(admin, device) {
  const command = await sendCommand(admin, device, "download", { path: "Documents/prices.pdf" });
  await device.report(command, "running");
  return command;
}

export async function finishDownload(admin, device, content = Buffer.from("price list")) {
  const command = await startDownload(admin, device);
  const { body: file } = await postContent(device, `/agent/commands/${command.id}/file`, content).expect(200);
  await device.report(command, "succeeded", { result: file });
  return { command, file };
}

export function createEntry(name, kind = "file") {
  return { name, kind, sizeBytes: 0, modifiedAt: 0 };
}

import { randomUUID } from "node:crypto";
import { createDevice, createOwner, createPolicy } from "./factories.ts";

export const TAP = { type: "tap", point: { x: 0.25, y: 0.5 }, durationMs: 50, rotation: 0 };

/** A frame whose bytes are the JPEG marker followed by `content`. */
export function createFrame(content = "home screen") {
  const jpeg = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(content)]);
  return { jpegBase64: jpeg.toString("base64"), width: 540, height: 1170, rotation: 0 };
}

/** An owner and a device that meet all three preconditions. `policyId` is the device's policy. */
export async function createControllableDevice(server) {
  const owner = await createOwner(server);
  await owner.patch("/organization", { remoteControlAllowed: true }).expect(200);
  const policy = await createPolicy(owner, { remoteControl: true });
  return { owner, device: await createDevice(owner, { policyId: policy.id }), policyId: policy.id };
}

export function postSessionRequest(admin, device, id = randomUUID()) {
  return admin.post(`/devices/${device.id}/sessions`, { id });
}

export async function requestSession(admin, device) {
  return (await postSessionRequest(admin, device).expect(200)).body;
}

export async function startSession(admin, device) {
  const session = await requestSession(admin, device);
  await device.post(`/agent/sessions/${session.id}/consent`).expect(204);
  return session;
}

export async function viewSession(admin, session, afterSequence = 0) {
  return (await admin.get(`/sessions/${session.id}`).query({ afterSequence }).expect(200)).body;
}

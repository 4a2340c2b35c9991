import type { Device } from "../../../src/Api/types.ts";
import { createPage, defineRoute, findById } from "../route.ts";

type Filter = Partial<Record<"search" | "status" | "groupId" | "compliance" | "policyId", string>>;

function filterDevices(devices: Device[], { search = "", status, groupId, compliance, policyId }: Filter): Device[] {
  return devices.filter(
    (device) =>
      `${device.name} ${device.model}`.toLowerCase().includes(search.toLowerCase()) &&
      (!status || device.status === status) &&
      (!groupId || (device.groupId ?? "none") === groupId) &&
      (!compliance || device.compliant === (compliance === "compliant")) &&
      (!policyId || device.policyId === policyId),
  );
}

export const deviceRoutes = [
  defineRoute("get", "/devices", ({ standIn, query }) =>
    createPage(filterDevices(standIn.state.devices, query), query),
  ),
  defineRoute("get", "/devices/counts", ({ standIn, query }) => {
    const devices = filterDevices(standIn.state.devices, query);
    return {
      total: devices.length,
      active: filterDevices(devices, { status: "active" }).length,
      offline: filterDevices(devices, { status: "offline" }).length,
      nonCompliant: filterDevices(devices, { compliance: "nonCompliant" }).length,
    };
  }),
  defineRoute("get", "/devices/{id}", ({ standIn, params }) => findById(standIn.state.devices, params.id)),
  defineRoute("patch", "/devices/{id}", ({ standIn: { state, publishChange }, params, body }) => {
    const device = Object.assign(findById(state.devices, params.id), body);
    device.groupName = state.groups.find((group) => group.id === device.groupId)?.name ?? null;
    if (body.policyId) device.policy = findById(state.policies, body.policyId);
    publishChange("devices", device.id);
    return device;
  }),
  defineRoute("post", "/devices/{id}/retire", ({ standIn, params }) => {
    const device = findById(standIn.state.devices, params.id);
    device.status = "retired";
    device.retiredAt = standIn.getTimestamp();
    standIn.publishChange("devices", device.id);
    return device;
  }),
];

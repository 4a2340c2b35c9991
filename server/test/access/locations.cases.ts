import {
  createCrossing,
  createGeofence,
  createGeofenceInput,
  createPoint,
  createReportingDevice,
  sendLocationReport,
} from "../support/locations.ts";

export const unscopedOperations = ["reportLocations", "createGeofence"];

export const cases = {
  listDeviceLocations: async ({ owner }) => {
    const device = await createReportingDevice(owner);
    await sendLocationReport(device, { points: [createPoint(owner.server)] });
    return { privateText: device.id };
  },
  listLocationHistory: ({ device }) => ({ params: device }),

  listGeofences: async ({ owner }) => ({ privateText: (await createGeofence(owner)).id }),
  updateGeofence: async ({ owner }) => ({ params: await createGeofence(owner), body: createGeofenceInput() }),
  deleteGeofence: async ({ owner }) => ({ params: await createGeofence(owner) }),
  getGeofenceStatus: ({ device }) => ({ params: device }),
  dismissGeofenceAlerts: async ({ device }) => {
    const crossing = createCrossing(device.server);
    await sendLocationReport(device, { crossings: [crossing] });
    return { params: { id: device.id, alertId: crossing.id } };
  },
};

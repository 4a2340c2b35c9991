import { randomUUID } from "node:crypto";
import type { Schemas } from "../../../src/Api/types.ts";
import { createPage, defineRoute, findById } from "../route.ts";

const NO_GEOFENCE_STATUS: Schemas["GeofenceStatus"] = {
  alternatePolicy: null,
  latestAlert: null,
  alertCount: 0,
};

export const locationRoutes = [
  defineRoute("get", "/locations", ({ standIn: { state } }) => ({
    items: state.devices.flatMap(({ id, name, formFactor, status, compliant }) => {
      const [latestPoint] = state.locationPoints[id] ?? [];
      return latestPoint ? [{ ...latestPoint, id, name, formFactor, status, compliant }] : [];
    }),
    nextCursor: null,
  })),
  defineRoute("get", "/devices/{id}/locations", ({ standIn, params, query }) =>
    createPage(standIn.state.locationPoints[params.id] ?? [], query),
  ),

  defineRoute("get", "/geofences", ({ standIn, query }) => createPage(standIn.state.geofences, query)),
  defineRoute("post", "/geofences", ({ standIn, body }) => {
    const geofence = { id: randomUUID(), ...body };
    standIn.state.geofences.push(geofence);
    return geofence;
  }),
  defineRoute("put", "/geofences/{id}", ({ standIn, params, body }) =>
    Object.assign(findById(standIn.state.geofences, params.id), body),
  ),
  defineRoute("delete", "/geofences/{id}", ({ standIn: { state }, params }) => {
    state.geofences = state.geofences.filter(({ id }) => id !== params.id);
  }),

  defineRoute(
    "get",
    "/devices/{id}/geofence-status",
    ({ standIn, params }) => standIn.state.geofenceStatuses[params.id] ?? NO_GEOFENCE_STATUS,
  ),
  defineRoute("post", "/devices/{id}/geofence-alerts/{alertId}/dismiss", ({ standIn: { state }, params }) => {
    state.geofenceStatuses[params.id] = {
      ...NO_GEOFENCE_STATUS,
      alternatePolicy: state.geofenceStatuses[params.id]?.alternatePolicy ?? null,
    };
  }),
];

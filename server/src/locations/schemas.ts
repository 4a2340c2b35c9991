import { z } from "zod";
import { deviceSchema } from "../devices/schemas.ts";
import { coordinateShape, crossingShape } from "../geofences/schemas.ts";
import { pageQuerySchema } from "../http/pagination.ts";

const positionShape = {
  ...coordinateShape,
  accuracyM: z.number().min(0).meta({ description: "The radius of 68% confidence" }),
};

const deviceTimeSchema = z.int().min(0).meta({ description: "Milliseconds since 1970 by the device's own clock" });

const reportedPointSchema = z
  .object({ id: crossingShape.id, ...positionShape, deviceTimeMs: deviceTimeSchema })
  .meta({ id: "ReportedPoint" });

const reportedCrossingSchema = z
  .object({ ...crossingShape, deviceTimeMs: deviceTimeSchema })
  .meta({ id: "ReportedCrossing" });

export const locationReportSchema = z
  .object({
    deviceTimeMs: deviceTimeSchema.meta({ description: "The device's clock when it sent the report" }),
    points: z.array(reportedPointSchema).max(200),
    crossings: z.array(reportedCrossingSchema).max(50),
  })
  .meta({ id: "LocationReport" });

export const locationPointSchema = z
  .object({ id: z.uuid(), ...positionShape, recordedAt: z.date() })
  .meta({ id: "LocationPoint" });

export const deviceLocationSchema = z
  .object({
    ...deviceSchema.pick({ id: true, name: true, formFactor: true, status: true, compliant: true }).shape,
    ...positionShape,
    recordedAt: z.date(),
  })
  .meta({ id: "DeviceLocation", description: "A device with its latest point" });

/** A map needs the whole list, so these pages are larger than usual. */
export const locationPageQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(2500).default(2500),
});

export type DeviceLocation = z.output<typeof deviceLocationSchema>;
export type LocationPoint = z.output<typeof locationPointSchema>;
export type LocationReport = z.output<typeof locationReportSchema>;

import { z } from "zod";
import { pageQuerySchema } from "../http/pagination.ts";
import {
  createIntegerSchema,
  createTextSchema,
  createVerbatimTextSchema,
  idSchema,
  searchSchema,
} from "../http/validation.ts";
import { packageNameSchema } from "../policies/schemas.ts";

const MAX_LABEL_LENGTH = 60;
/** Android stores a manifest's version code as a signed 32-bit integer. */
const MAX_VERSION_CODE = 2 ** 31 - 1;
const MAX_CONFIG_ENTRIES = 50;
/** Fits a request with the largest managed config in any script. */
export const MAX_CONFIG_BODY_BYTES = 500_000;
/** Several times the packages of a phone, system packages included. */
const MAX_INVENTORY_APPS = 2000;

const labelSchema = createTextSchema(1, MAX_LABEL_LENGTH);
const versionCodeSchema = createIntegerSchema(1, MAX_VERSION_CODE);

/** Text that an app chose. It is repaired and not refused, because one odd label must not hide an inventory. */
const reportedTextSchema = z.string().overwrite((text) =>
  text
    .replace(/[\s\p{Cc}]+/gu, " ")
    .slice(0, MAX_LABEL_LENGTH)
    .toWellFormed()
    .trim(),
);

const configEntrySchema = z
  .object({
    key: createTextSchema(1, 100),
    value: createVerbatimTextSchema(2000),
  })
  .meta({ id: "ConfigEntry" });

/** A list and not a map, so that the entries keep the order in which they were typed. */
export const managedConfigSchema = z
  .array(configEntrySchema)
  .max(MAX_CONFIG_ENTRIES)
  .refine((entries) => new Set(entries.map(({ key }) => key)).size === entries.length, "must not repeat a key");

export const apkDetailsSchema = z
  .object({
    packageName: packageNameSchema,
    versionCode: versionCodeSchema,
    versionName: reportedTextSchema.nullable(),
    label: reportedTextSchema.nullable().meta({ description: "Null if the label could not be read" }),
  })
  .meta({ id: "ApkDetails" });

export const catalogAppInputSchema = z
  .object({
    packageName: packageNameSchema,
    label: labelSchema,
    versionCode: versionCodeSchema,
    fileId: idSchema.nullable().meta({ description: "A stored APK, or null for the package's store listing" }),
    managedConfig: managedConfigSchema.default([]),
  })
  .meta({ id: "CatalogAppInput" });

export const catalogAppUpdateSchema = z
  .object({
    label: labelSchema.optional(),
    versionCode: versionCodeSchema.optional(),
    fileId: idSchema.optional().meta({ description: "Publishes a stored APK as a newer version" }),
    managedConfig: managedConfigSchema.optional(),
  })
  .meta({ id: "CatalogAppUpdate" });

export const catalogAppSchema = z
  .object({
    id: z.uuid(),
    packageName: z.string(),
    label: z.string(),
    versionCode: z.int(),
    versionName: z.string().nullable(),
    sizeBytes: z.int().nullable().meta({ description: "The installer's size, or null for a store reference" }),
    managedConfig: managedConfigSchema,
    updatedAt: z.date(),
  })
  .meta({ id: "CatalogApp" });

export const appSearchSchema = pageQuerySchema.extend({
  search: searchSchema.meta({ description: "Every word must occur in the label or the package name" }),
});

export const knownAppSchema = z.object({ packageName: z.string(), label: z.string() }).meta({ id: "KnownApp" });

const installedAppSchema = z
  .object({
    // Not `packageNameSchema`, because some system packages, such as "android", have a single segment.
    packageName: z.string().regex(/^[\w.]{1,255}$/),
    label: reportedTextSchema,
    versionCode: z.number().min(0),
    versionName: reportedTextSchema.nullable(),
    isLaunchable: z.boolean(),
    catalogVersionCode: z
      .int()
      .nullable()
      .meta({ description: "The catalog's version code when the agent installed the app; null if it did not" }),
    managedConfig: managedConfigSchema,
  })
  .meta({ id: "InstalledApp" });

export const inventorySchema = z
  .object({ apps: z.array(installedAppSchema).max(MAX_INVENTORY_APPS) })
  .meta({ id: "AppInventory" });

export const deviceAppSchema = z
  .object({
    ...installedAppSchema.omit({ catalogVersionCode: true, isLaunchable: true }).shape,
    managed: z.boolean(),
    update: z
      .object({ catalogAppId: z.uuid(), versionCode: z.int(), versionName: z.string().nullable() })
      .nullable()
      .meta({ description: "Set when the catalog has a newer version" }),
  })
  .meta({ id: "DeviceApp" });

export type ApkDetails = z.output<typeof apkDetailsSchema>;
export type AppSearch = z.output<typeof appSearchSchema>;
export type CatalogApp = z.output<typeof catalogAppSchema>;
export type CatalogAppInput = z.output<typeof catalogAppInputSchema>;
export type CatalogAppUpdate = z.output<typeof catalogAppUpdateSchema>;
export type DeviceApp = z.output<typeof deviceAppSchema>;
export type InstalledApp = z.output<typeof installedAppSchema>;
export type KnownApp = z.output<typeof knownAppSchema>;
export type ManagedConfig = z.output<typeof managedConfigSchema>;

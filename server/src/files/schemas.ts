import { z } from "zod";
import { commandErrorCodeSchema, commandStateSchema } from "../commands/types.ts";
import { allowNull, createVerbatimTextSchema } from "../http/validation.ts";

/** 100 MB in the decimal units that Android and the console show. */
export const MAX_FILE_BYTES = 100_000_000;
/** With names of the maximum length, a listing of this many entries still fits an agent's report. */
const MAX_LISTING_ENTRIES = 20_000;
/** Linux's PATH_MAX. */
const MAX_PATH_LENGTH = 4096;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, "must be a SHA-256 digest in lowercase hexadecimal");

/** What a sender declares about the bytes that follow. The store verifies both values. */
export const fileDigestSchema = z.object({ sizeBytes: z.coerce.number().int().min(0), sha256: sha256Schema });

export const storedFileSchema = z
  .object({ id: z.uuid(), sizeBytes: z.int().min(0).max(MAX_FILE_BYTES), sha256: sha256Schema, expiresAt: z.date() })
  .meta({ id: "StoredFile" });

/** The agent decides which paths and names are valid. The server only requires text that it can store. */
export const pathSchema = createVerbatimTextSchema(MAX_PATH_LENGTH);

export const conflictResolutionSchema = z
  .enum(["fail", "replace", "keepBoth"])
  .meta({ id: "ConflictResolution", description: "What the agent does when the name is already in use" });

export const fileKindSchema = z.enum(["file", "directory"]).meta({ id: "FileKind" });

export const fileEntrySchema = z
  .object({
    // Repaired and not refused, because one malformed name must not hide its directory.
    name: z.string().overwrite((name) => name.toWellFormed()),
    kind: fileKindSchema,
    sizeBytes: z.int().min(0),
    modifiedAt: z.int().meta({ description: "Milliseconds since the Unix epoch, by the device's clock" }),
  })
  .meta({ id: "FileEntry" });

export const listingSchema = z
  .object({
    entries: z.array(fileEntrySchema).max(MAX_LISTING_ENTRIES),
    totalCount: z.int().min(0).meta({ description: "Exceeds the number of entries when the listing was cut" }),
    freeBytes: z.int().min(0),
    totalBytes: z.int().min(0),
  })
  .meta({ id: "DirectoryListing" });

export const directorySchema = z
  .object({
    listing: allowNull(listingSchema).meta({ description: "The latest listing, or null if there is none" }),
    listedAt: z.date().nullable(),
    failure: z
      .object({ state: commandStateSchema, errorCode: allowNull(commandErrorCodeSchema) })
      .nullable()
      .meta({ description: "Set when the latest finished request for a listing failed or expired" }),
    isRefreshing: z.boolean().meta({ description: "True while the caller's request for a listing is open" }),
  })
  .meta({ id: "Directory" });

export type FileDigest = z.output<typeof fileDigestSchema>;
export type StoredFile = z.output<typeof storedFileSchema>;
export type Directory = z.output<typeof directorySchema>;

import { z } from "zod";
import { createValidationProblem } from "./problem.ts";

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` is the result of a query with a limit of `limit + 1`; the extra row shows that another page follows. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const lastRow = rows[limit - 1];
  const hasNextPage = rows.length > limit && lastRow !== undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: hasNextPage ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString("base64url") : null,
  };
}

/** Returns the sort key that `createPage` encoded. */
export function decodeCursor<Schema extends z.ZodType>(cursor: string, sortKeySchema: Schema): z.output<Schema> {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationProblem([{ field: "cursor", message: "must be the nextCursor of an earlier page" }]);
  }
}

/** The sort key of lists that are ordered by name. */
export const nameSortKeySchema = z.tuple([z.string(), z.uuid()]);

export function getNameSortKey(row: { name: string; id: string }): z.output<typeof nameSortKeySchema> {
  return [row.name, row.id];
}

import { sql, type SelectQueryBuilder } from "kysely";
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

/** A list's order. `keySchemas` maps each sort column, most significant first, to the schema of its cursor value. */
type SortOrder<Row> = { direction: "asc" | "desc"; keySchemas: { [Column in keyof Row]?: z.ZodType } };

function encodeCursor(sortKey: unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

function decodeCursor(cursor: string, keySchemas: z.ZodType[]): unknown[] {
  try {
    const sortKeySchema = z.tuple(keySchemas as [z.ZodType, ...z.ZodType[]]);
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationProblem([{ field: "cursor", message: "must be the nextCursor of an earlier page" }]);
  }
}

/** Returns the rows of `selection` that follow `cursor`. The sort columns together must be unique and not null. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  selection: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  { direction, keySchemas }: SortOrder<NoInfer<Row>>,
): Promise<Page<Row>> {
  const columns = Object.keys(keySchemas) as (keyof Row & string)[];
  const references = columns.map((column) => sql.ref(column));
  // The extra row shows that another page follows.
  let query = selection.limit(limit + 1);
  for (const reference of references) query = query.orderBy(reference, direction);
  if (cursor) {
    const sortKey = decodeCursor(cursor, Object.values(keySchemas));
    query = query.where(sql`(${sql.join(references)})`, direction === "asc" ? ">" : "<", sql`(${sql.join(sortKey)})`);
  }

  const rows = (await query.execute()) as Row[];
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= limit) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor(columns.map((column) => lastItem[column])) };
}

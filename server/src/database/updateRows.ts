import { sql, type Updateable } from "kysely";
import type { DB } from "./generatedTypes.ts";
import type { Scope } from "./scope.ts";

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Writes each element of `rows` to the row with its `id`, in one statement. All elements must have the same keys. */
export async function updateRows<Table extends "commands" | "devices">(
  { database }: Scope,
  table: Table,
  rows: (Updateable<DB[Table]> & { id: string })[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow).map((key) => [key as keyof typeof firstRow, convertToSnakeCase(key)] as const);
  const records = rows.map((row) => Object.fromEntries(columns.map(([key, column]) => [column, row[key]])));
  const assignments = columns
    .filter(([key]) => key !== "id")
    .map(([, column]) => sql`${sql.id(column)} = source.${sql.id(column)}`);
  await sql`
    UPDATE ${sql.table(table)} AS target SET ${sql.join(assignments)}
    FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)}) AS source
    WHERE target.id = source.id AND target.id = ANY(${rows.map(({ id }) => id)})`.execute(database);
}

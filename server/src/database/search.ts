import { sql, type Expression, type SqlBool } from "kysely";

/** Matches the rows in whose `column`, which holds the result of `fold_text`, every word of `search` occurs. */
export function buildSearchCondition(column: string, search: string): Expression<SqlBool> {
  const conditions = search.split(" ").map((word) => {
    // Wildcards are escaped after folding, which turns the full-width "％" into "%".
    const literal = sql`regexp_replace(fold_text(${word}), '([\\\\%_])', '\\\\\\1', 'g')`;
    return sql`${sql.ref(column)} LIKE '%' || ${literal} || '%'`;
  });
  return sql`${sql.join(conditions, sql` AND `)}`;
}

import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

/** Like `inArray`, but the values are one parameter, so the statement does not grow with them. */
export function buildJsonArrayCondition(column: Column, jsonArray: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}

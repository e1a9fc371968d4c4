import type { SqlExecutor, SqlValue } from '../services/database';

/** `table` and the keys of `row` are SQL identifiers from source code; the values are bound. */
export async function insertRow(
  executor: SqlExecutor,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  await executor.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
}

/** Evaluates a SELECT that yields one integer. NULL and an empty result give 0. */
export async function selectInteger(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
): Promise<number> {
  const row = await executor.getFirstAsync<{ value: number | null }>(
    `SELECT (${sql}) AS value`,
    parameters,
  );
  return row?.value ?? 0;
}

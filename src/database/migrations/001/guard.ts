export type SqlEvent = 'INSERT' | 'UPDATE' | 'DELETE' | `UPDATE OF ${string}`;

/** Builds a trigger that aborts `event` on `table` with "`table`: `violation`" when `condition` holds. */
export function createGuard(
  table: string,
  event: SqlEvent,
  violation: string,
  condition: string,
): string {
  const [operation] = event.split(' ');
  const triggerName = `${table} ${operation} ${violation}`.toLowerCase().replace(/\W+/g, '_');
  return `CREATE TRIGGER ${triggerName} BEFORE ${event} ON ${table} WHEN ${condition}
    BEGIN SELECT RAISE(ABORT, '${table}: ${violation}'); END;`;
}

import type { z } from 'zod';
import { AppError } from '../domain/errors';
import { parseInput } from '../domain/text';

/** Throws `archive_invalid_data` with the message `violation` unless `isSatisfied`. */
export function requireRule(isSatisfied: boolean, violation: string): asserts isSatisfied {
  if (!isSatisfied) {
    throw new AppError('archive_invalid_data', violation);
  }
}

/** Runs a parser of the domain, and reports its rejection as `archive_invalid_data`. */
export function runParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    throw cause instanceof AppError
      ? new AppError('archive_invalid_data', cause.message, { cause })
      : cause;
  }
}

export function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  name: string,
): Output {
  return runParser(() => parseInput(schema, value, name));
}

/** Returns a look-up by ID. A duplicate ID and a look-up of an unknown ID are violations. */
export function indexRows<Row extends { id: string }>(
  rows: readonly Row[],
  listName: string,
): (id: string) => Row {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  requireRule(rowsById.size === rows.length, `${listName} has a duplicate id`);
  return (id) => {
    const row = rowsById.get(id);
    requireRule(row !== undefined, `${listName} has no row with id ${id}`);
    return row;
  };
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super('Cannot connect to PostgreSQL.', { cause });
  }
}

/** Returns whether `error` comes from the connection or the database server, not from a query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseConnectionError;
  const { cause } = error;
  return (
    !(cause instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')
  );
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}

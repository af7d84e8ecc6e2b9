import pg from 'pg';
import { QueryFailedError } from 'typeorm';

/** Returns the PostgreSQL error that caused `error`, or null if it has another cause. */
export function getDatabaseError(error: unknown): pg.DatabaseError | null {
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  return cause instanceof pg.DatabaseError ? cause : null;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDatabaseError(error)?.constraint === constraintName;
}

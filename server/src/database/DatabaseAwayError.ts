import pg from 'pg';
import { errorCode } from '../errorCode.ts';
import { OperatorError } from '../OperatorError.ts';

const UNKNOWN_DATABASE = '3D000';

// Lost connection, standby after a failover, deadlock, out of resources, shutdown.
const PASSING_STATES = /^(08|25006|25P03|40|53|57)/;

/** PostgreSQL cannot be reached or cannot serve now. The same request may succeed later. */
export class DatabaseAwayError extends OperatorError {
  constructor(cause: unknown) {
    // Where a name has two addresses, Node's error has a code but no message.
    const reason =
      (cause instanceof Error && cause.message) || errorCode(cause);
    const fix =
      errorCode(cause) === UNKNOWN_DATABASE
        ? 'Create it with `createdb`'
        : 'Check that it is running';
    super(
      `Cannot use PostgreSQL (${reason}). ${fix}, or correct DATABASE_URL.`,
      {
        cause,
      },
    );
  }
}

/** Whether a query failed for a reason other than what it asked. */
export const isOutage = (error: unknown) =>
  !(error instanceof pg.DatabaseError) || PASSING_STATES.test(error.code ?? '');

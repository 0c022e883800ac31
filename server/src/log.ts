import { DatabaseError } from 'pg';
import type { Logger } from 'pino';

// Errors carry what caused them: a failing row, a request's body. Only their kind may be logged.
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const type = error.constructor.name;
  const code = 'code' in error ? error.code : undefined;
  const stack = error.stack?.replace(error.message, '');
  return error instanceof DatabaseError
    ? { type, code, routine: error.routine, constraint: error.constraint, stack }
    : { type, code, message: error.message, stack };
}

/** Keeps stored values out of whatever is logged as `err`. */
export const withSafeErrors = (log: Logger): Logger =>
  log.child({}, { serializers: { err: describeError } });

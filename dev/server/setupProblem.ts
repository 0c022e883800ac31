/** Something for the developer to put right. Its message says all; a stack would bury it. */
export class SetupProblem extends Error {}

export function explainDatabaseFailure(error: NodeJS.ErrnoException): never {
  throw new SetupProblem(
    `Can't use PostgreSQL: ${error.message || error.code}.\n` +
      'Start it, and set DATABASE_URL (in the environment or .env) to a role that may create ' +
      'databases, like postgres://user:password@127.0.0.1:5432/nestwick',
  );
}

export function exitOnSetupProblem(error: unknown): never {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}

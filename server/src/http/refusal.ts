import { REFUSALS, type RefusalName } from '@nestwick/contract';

interface Particulars {
  message?: string;
  field?: string;
  retryAfterSeconds?: number;
}

/** Thrown anywhere under a route; the error handler turns it into the reply. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(name: RefusalName, particulars: Particulars = {}) {
    const { status, code, message, field } = REFUSALS[name];
    super(particulars.message ?? message);
    this.status = status;
    this.code = code;
    this.field = particulars.field ?? field;
    this.retryAfterSeconds = particulars.retryAfterSeconds;
  }
}

/** For expressions: `(await findPost(id)) ?? refuse('noSuchPost')`. */
export function refuse(name: RefusalName, particulars?: Particulars): never {
  throw new Refusal(name, particulars);
}

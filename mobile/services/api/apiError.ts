import type { ErrorCode } from '@nestwick/contract';

interface Details {
  /** 0 when nothing answered. */
  status: number;
  /** `unanswered` when the reply, if any, was not our API's. */
  code: ErrorCode | 'unanswered';
  message: string;
  field?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly status: number;
  readonly code: Details['code'];
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(details: Details) {
    super(details.message);
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const hasCode = (error: unknown, code: Details['code']) =>
  error instanceof ApiError && error.code === code;

export const isUnanswered = (error: unknown) =>
  hasCode(error, 'unanswered') || hasCode(error, 'unavailable');

export function messageOf(error: unknown) {
  if (typeof error === 'string') return error;
  return error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
}

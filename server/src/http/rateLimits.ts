import type { endpoints } from '@nestwick/contract';

export type RateLimits = Partial<
  Record<keyof typeof endpoints, { calls: number; minutes: number }>
>;

/** Per account, or per address before sign-in. A day's 200 queued posts fit, with retries. */
export const RATE_LIMITS: RateLimits = {
  startSession: { calls: 120, minutes: 10 },
  uploadMedia: { calls: 1000, minutes: 60 },
  createPost: { calls: 1000, minutes: 60 },
  deletePost: { calls: 1000, minutes: 60 },
  createComment: { calls: 120, minutes: 10 },
  requestBond: { calls: 100, minutes: 60 },
  createReport: { calls: 60, minutes: 60 },
  writeToSupport: { calls: 10, minutes: 60 },
  sendReceipt: { calls: 120, minutes: 10 },
};

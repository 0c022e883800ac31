/** `Promise.all`, except that a failure waits for the rest, so nothing outruns the clean-up. */
export async function settleAll<Result>(work: Promise<Result>[]) {
  await Promise.allSettled(work);
  return Promise.all(work);
}

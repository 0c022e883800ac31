import { randomUUID } from 'node:crypto';
import { DAY_MS, type BondAction, LIMITS } from '@nestwick/contract';
import type { Database } from '../database/query';
import { refuse } from '../http/refusal';
import { holdWatchers } from '../profiles/queries';
import { type BondRow, findLastDecline, insertRequest, lockBond, updateBond } from './queries';

const STEPS = {
  accept: { from: 'pending', to: 'accepted', by: ['addresseeId'] },
  decline: { from: 'pending', to: 'declined', by: ['addresseeId'] },
  cancel: { from: 'pending', to: 'cancelled', by: ['requesterId'] },
  remove: { from: 'accepted', to: 'removed', by: ['requesterId', 'addresseeId'] },
} as const;

async function checkWaitIsOver(db: Database, { requesterId, addresseeId, createdAt }: BondRow) {
  const decline = await findLastDecline(db, requesterId, addresseeId);
  if (!decline) return;
  const daysSince = (createdAt.getTime() - decline.declinedAt.getTime()) / DAY_MS;
  const daysLeft = Math.ceil(LIMITS.daysAfterDecline - Math.max(daysSince, 0));
  if (daysLeft <= 0) return;
  const wait = daysLeft === 1 ? 'a day' : `${daysLeft} days`;
  refuse('declinedRecently', {
    message: `Your last request was declined. You can ask again in ${wait}.`,
  });
}

/** Call it in a transaction: a refusal takes the request back. */
export async function requestBond(
  db: Database,
  requesterId: string,
  addresseeId: string,
  now: Date,
): Promise<BondRow> {
  if (requesterId === addresseeId) refuse('selfBond');
  await holdWatchers(db, requesterId, addresseeId);

  const id = randomUUID();
  const live = await insertRequest(db, { id, requesterId, addresseeId, createdAt: now });
  const bond = (await lockBond(db, requesterId, live.id)) ?? refuse('noSuchBond');
  if (bond.state === 'accepted') refuse('alreadyBonded');
  if (bond.id !== id) refuse(bond.requesterId === requesterId ? 'alreadyAsked' : 'theyAskedFirst');

  // After the insert, which waits for a decline that is under way.
  await checkWaitIsOver(db, bond);
  return bond;
}

export async function stepBond(
  db: Database,
  viewerId: string,
  bondId: string,
  action: BondAction,
  now: Date,
): Promise<BondRow> {
  const { from, to, by } = STEPS[action];
  const bond = (await lockBond(db, viewerId, bondId)) ?? refuse('noSuchBond');
  if (!by.some((party) => bond[party] === viewerId)) refuse('notYourMove');
  if (bond.state !== from) refuse('bondMovedOn');
  if (action === 'accept' && !bond.otherIsActive) refuse('noSuchBond');

  const stepped = { ...bond, state: to, respondedAt: now };
  await updateBond(db, stepped);
  return stepped;
}

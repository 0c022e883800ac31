import { type Bond, type BondAction, endpoints } from '@nestwick/contract';
import { transaction } from '../database/query';
import { route, type Route } from '../http/route';
import { presentPublicProfile } from '../me/publicProfile';
import type { Context } from '../parts';
import { requestBond, stepBond } from './lifecycle';
import { type BondRow, selectLiveBonds } from './queries';

type BondEventName = 'bond:request' | 'bond:accepted' | 'bond:ended';

export function bondRoutes(context: Context): Route[] {
  const { pool, notifier, now } = context;

  const present = ({ otherIsActive, ...bond }: BondRow): Bond => ({
    ...bond,
    createdAt: bond.createdAt.toISOString(),
    respondedAt: bond.respondedAt?.toISOString() ?? null,
    profile: presentPublicProfile(context, bond.profile),
  });

  const tellOther = (bond: BondRow, actorId: string, event: BondEventName) =>
    notifier.notify(bond.profile.id, actorId, event, { bondId: bond.id, profileId: actorId });

  const step = (action: BondAction, event?: BondEventName) =>
    route(endpoints[`${action}Bond`], async ({ viewer, params }) => {
      const bond = await transaction(pool, (db) =>
        stepBond(db, viewer.id, params.id, action, now()),
      );
      if (event) await tellOther(bond, viewer.id, event);
      return present(bond);
    });

  return [
    route(endpoints.listBonds, async ({ viewer }) => {
      const bonds = (await selectLiveBonds(pool, viewer.id)).map(present);
      const pending = bonds.filter(({ state }) => state === 'pending');
      return {
        incoming: pending.filter(({ addresseeId }) => addresseeId === viewer.id),
        outgoing: pending.filter(({ requesterId }) => requesterId === viewer.id),
        bonded: bonds.filter(({ state }) => state === 'accepted'),
      };
    }),

    route(endpoints.requestBond, async ({ viewer, body }) => {
      const bond = await transaction(pool, (db) =>
        requestBond(db, viewer.id, body.addresseeId, now()),
      );
      await tellOther(bond, viewer.id, 'bond:request');
      return present(bond);
    }),

    step('accept', 'bond:accepted'),
    step('decline'),
    step('cancel', 'bond:ended'),
    step('remove', 'bond:ended'),
  ];
}

import { endpoints } from '@nestwick/contract';
import { type Database, transaction } from '../database/query';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import { lockOwnPhoto } from '../media/queries';
import type { Context } from '../parts';
import { findOwnProfile } from './ownProfile';
import { nameProfile, takePushTokenFromOthers, updateProfile } from './queries';

export function meRoutes(context: Context): Route[] {
  const ownProfile = async (db: Database, id: string) =>
    (await findOwnProfile(context, db, id)) ?? refuse('noProfileYet');

  return [
    route(endpoints.getMe, ({ viewer }) => ownProfile(context.pool, viewer.id)),

    route(endpoints.createProfile, ({ viewer, body }) =>
      transaction(context.pool, async (db) => {
        if (body.photoKey) await lockOwnPhoto(db, viewer.id, body.photoKey);
        if (!(await nameProfile(db, viewer.id, body, context.now()))) refuse('profileExists');
        return ownProfile(db, viewer.id);
      }),
    ),

    route(endpoints.updateMe, async ({ viewer, body }) => {
      const changes = body.pushOptIn === false ? { ...body, pushToken: null } : body;
      if (changes.pushToken) await context.push?.register(changes.pushToken);
      return transaction(context.pool, async (db) => {
        if (changes.photoKey) await lockOwnPhoto(db, viewer.id, changes.photoKey);
        if (changes.pushToken) await takePushTokenFromOthers(db, viewer.id, changes.pushToken);
        await updateProfile(db, viewer, changes);
        return ownProfile(db, viewer.id);
      });
    }),
  ];
}

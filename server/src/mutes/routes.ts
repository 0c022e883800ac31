import { endpoints, type Mute } from '@nestwick/contract';
import { z } from 'zod';
import { transaction } from '../database/query';
import { readCursor, toPage } from '../http/paging';
import { refuse } from '../http/refusal';
import { route, type Route } from '../http/route';
import { presentPublicProfile } from '../me/publicProfile';
import type { Context } from '../parts';
import { holdWatchers } from '../profiles/queries';
import { deleteMute, insertMute, type MuteRow, selectMutes } from './queries';

export function muteRoutes(context: Context): Route[] {
  const { pool, now } = context;

  const present = ({ profile, createdAt }: MuteRow): Mute => ({
    mutedId: profile.id,
    createdAt: createdAt.toISOString(),
    profile: presentPublicProfile(context, profile),
  });

  return [
    route(endpoints.listMutes, async ({ viewer, query: { cursor, limit } }) => {
      const before = readCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
      const found = await selectMutes(pool, viewer.id, before, limit + 1);
      return toPage(found, limit, ({ seq }) => seq, present);
    }),

    route(endpoints.mute, ({ viewer, body: { mutedId } }) =>
      transaction(pool, async (db) => {
        if (mutedId === viewer.id) refuse('selfMute');
        const profile = await holdWatchers(db, viewer.id, mutedId);
        return present({ profile, ...(await insertMute(db, viewer.id, mutedId, now())) });
      }),
    ),

    route(endpoints.unmute, async ({ viewer, params }) => {
      await deleteMute(pool, viewer.id, params.mutedId);
    }),
  ];
}

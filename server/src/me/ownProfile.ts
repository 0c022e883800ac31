import type { Profile } from '@nestwick/contract';
import type { Database } from '../database/query';
import type { Parts } from '../parts';
import { presentPublicProfile } from './publicProfile';
import { selectOwnProfile } from './queries';

/** Undefined until onboarding. */
export async function findOwnProfile(
  context: Parts,
  db: Database,
  id: string,
): Promise<Profile | undefined> {
  const row = await selectOwnProfile(db, id, context.now());
  return (
    row && {
      ...row,
      ...presentPublicProfile(context, row),
      ageConfirmedAt: row.ageConfirmedAt.toISOString(),
      premiumUntil: row.premiumUntil?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    }
  );
}

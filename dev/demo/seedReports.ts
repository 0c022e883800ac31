import { endpoints, type NewReport } from '@nestwick/contract';
import { type Account, arjun, ines, maya, SPAMMER } from './content/watchers';
import { HOUR_MS } from './planPosts';
import type { SavedPost } from './seedPosts';
import type { Stage } from './stage';

/** One open case of each kind for the moderator, none with enough reports to hide anything. */
export async function seedReports({ act, idOf }: Stage, posts: SavedPost[], now: number) {
  const [spammed, careless] = posts
    .filter(({ owner, fields }) => owner === arjun && fields.visibility === 'public')
    .filter(({ fields }) => fields.kind === 'sighting')
    .slice(-6);
  if (!spammed || !careless) throw new Error('The demo has too few public posts to report.');

  const report = (reporter: Account, hoursAgo: number, body: NewReport) =>
    act(reporter, now - hoursAgo * HOUR_MS, endpoints.createReport, { body });

  await act(arjun, now - 30 * HOUR_MS, endpoints.updatePost, {
    params: { id: careless.id },
    body: {
      notes:
        'Tip: hop the fence by the “area closed” sign and play the call on a speaker. I kept it going for half an hour and got really close.',
    },
  });
  const post = { targetType: 'post', targetId: careless.id, reason: 'disturbance' } as const;
  await report(ines, 26, {
    ...post,
    note: 'Tells people to enter a closed area and use playback.',
  });
  await report(maya, 20, { ...post, note: 'Probably means well, but this will get copied.' });

  const spam = await act(SPAMMER, now - 9 * HOUR_MS, endpoints.createComment, {
    params: { id: spammed.id },
    body: { body: 'Nice pic!!! Get SHARPER ones with 80% OFF all scopes. See my profile.' },
  });
  await report(arjun, 6, { targetType: 'comment', targetId: spam.id, reason: 'spam' });
  await report(maya, 3, {
    targetType: 'profile',
    targetId: idOf(SPAMMER),
    reason: 'spam',
    note: 'No birds, only ads.',
  });
}

import { DAY_MS, endpoints } from '@nestwick/contract';
import type { Random } from '../random';
import { ABOUT_ANY, ABOUT_BIRD } from './content/conversations';
import { areBonded, WATCHERS } from './content/watchers';
import type { SavedPost } from './seedPosts';
import { settleAll } from './settleAll';
import type { Stage } from './stage';

const NEWEST_POSTS = 30;

function planReactions(random: Random, post: SavedPost, isNew: boolean) {
  const { owner, fields, onFirstMap } = post;
  // Most of the company goes to the posts that people open first.
  const interest = isNew || onFirstMap ? 0.75 : 0.2;
  const fans = WATCHERS.filter((watcher) =>
    areBonded(watcher, owner)
      ? random.chance(interest)
      : watcher !== owner && fields.visibility === 'public' && random.chance(interest ** 2),
  );
  const exchanges = fans
    .filter((_, index) => (index < 2 && onFirstMap) || random.chance(interest / 4))
    .map((_, index) => ({
      visitor: random.deal(fans),
      exchange: index === 1 ? ABOUT_BIRD[fields.species] : random.deal(ABOUT_ANY[fields.kind]),
    }));
  return { fans, exchanges };
}

/** Likes, comments and replies, each within a day of its post. */
export async function seedReactions(
  { act }: Stage,
  random: Random,
  posts: SavedPost[],
  now: number,
) {
  async function reactTo(post: SavedPost, isNew: boolean) {
    const { fans, exchanges } = planReactions(random, post, isNew);
    const params = { id: post.id };
    const pause = Math.min(DAY_MS, now - post.savedAt) / (exchanges.length * 2 + 2);
    let time = post.savedAt + pause;

    for (const fan of fans) await act(fan, time, endpoints.likePost, { params });
    for (const { visitor, exchange } of exchanges) {
      const [comment, reply] = exchange;
      const { id: parentId } = await act(visitor, time, endpoints.createComment, {
        params,
        body: { body: comment },
      });
      if (reply) {
        await act(post.owner, time + pause, endpoints.createComment, {
          params,
          body: { body: reply, parentId },
        });
      }
      time += 2 * pause;
    }
  }

  await settleAll(posts.map((post, index) => reactTo(post, index >= posts.length - NEWEST_POSTS)));
}

import { randomUUID } from 'node:crypto';
import { apiClient, ok } from './client';
import { DAY } from './clock';

export const ZILKER_PARK = { lat: 30.266962, lng: -97.772859 };

/** Signed in, not yet onboarded. The same subject again is the same account on another device. */
export async function signIn(server, subject: string = randomUUID()) {
  const identity = await server.issuer.identify(subject);
  const { token, accountId: id } = await ok(server.anonymous.post('/auth/session', identity));
  const client = apiClient(() => server.url, token);

  /** The record of an upload with no files behind it, for tests that aren't about media. */
  async function mediaKey(kind: 'photo' | 'video' = 'photo'): Promise<string> {
    const [{ key }] = await server.sql(
      `INSERT INTO media (key, owner_id, kind, has_picture, seconds, created_at)
       VALUES (gen_random_uuid(), $1, $2, true, $3, $4) RETURNING key`,
      [id, kind, kind === 'video' ? 12 : null, server.context.now()],
    );
    return key;
  }

  /** A valid body for POST /posts: a bonds-only robin's nest, unless `fields` say otherwise. */
  const newPost = async (fields = {}) => ({
    kind: 'nest',
    species: 'American Robin',
    visibility: 'bonds',
    ...ZILKER_PARK,
    photoKey: 'photoKey' in fields ? undefined : await mediaKey(),
    ...fields,
  });

  const tryPost = async (fields = {}) => client.post('/posts', await newPost(fields));
  const savePost = (fields = {}) => ok(tryPost(fields));

  return { ...client, id, token, subject, mediaKey, newPost, tryPost, savePost };
}

/** Signed in and onboarded. */
export async function onboard(server, { premium = false, moderator = false, ...profile } = {}) {
  const watcher = await signIn(server);
  const { displayName } = await ok(
    watcher.post('/me', { displayName: 'A Watcher', ageConfirmed: true, ...profile }),
  );
  if (premium || moderator) {
    await server.sql('UPDATE profile SET premium_until = $2, role = $3 WHERE id = $1', [
      watcher.id,
      premium ? new Date(server.context.now().getTime() + 30 * DAY) : null,
      moderator ? 'moderator' : 'user',
    ]);
  }
  return { ...watcher, displayName };
}

export const postCount = async (watcher) => (await ok(watcher.get('/me'))).postCount;

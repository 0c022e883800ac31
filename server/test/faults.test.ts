import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { withTimeout } from 'es-toolkit/promise';
import { expect, onTestFinished, test, vi } from 'vitest';
import { allPages, ok, ZILKER_PARK } from './support';
import { deploy } from './support/deployment';
import { makePhoto, upload } from './support/media';
import { sizeOf, storedFiles } from './support/mediaChecks';
import { say } from './support/social';
import { openSocket, SOON } from './support/sockets';

const FAULTS = 20;
const SAVERS = 4;
const LONG = 300_000;
// As the app does, a watcher gives up on a request that stalls.
const PATIENCE_MS = 12_000;

/** Watchers who save one post after another, and send again whatever got no answer or a 503. */
function saveSteadily(watchers) {
  const tally = { acknowledged: [], retries: 0 };
  const testEnded = new AbortController();
  onTestFinished(() => testEnded.abort());
  let started = 0;
  let finishing = false;

  async function persist(call) {
    for (;;) {
      const reply = await withTimeout(call, PATIENCE_MS).catch(() => undefined);
      if (reply && reply.status !== 503) return ok(reply);
      tally.retries++;
      await sleep(25, undefined, testEnded);
    }
  }

  async function keepSaving(watcher) {
    while (!finishing) {
      // Its width tells each post's photo from the others.
      const width = ++started;
      const photo = await makePhoto(width, 8);
      const { key } = await persist(() => upload(watcher, photo));
      const post = { id: randomUUID(), kind: 'nest', species: 'Killdeer', visibility: 'public' };
      await persist(() => watcher.post('/posts', { ...post, ...ZILKER_PARK, photoKey: key }));
      tally.acknowledged.push({ id: post.id, width });
    }
  }
  const saving = Promise.all(watchers.map(keepSaving));

  return {
    /** Waits for more saves, and then a moment that differs each round. */
    async carryOn(round: number) {
      const target = tally.acknowledged.length + SAVERS;
      await Promise.race([saving, vi.waitUntil(() => tally.acknowledged.length >= target, SOON)]);
      await sleep(round);
    },
    async finish() {
      finishing = true;
      await saving;
      return tally;
    },
  };
}

async function expectEachKeptOnce(watchers, acknowledged) {
  const [reader] = watchers;
  const journals = await Promise.all(watchers.map((one) => allPages(one, '/me/posts?limit=200')));
  const kept = [];
  for (const { id, photoUrl } of journals.flat()) {
    const [width] = await sizeOf(await ok(reader.get(photoUrl)));
    kept.push({ id, width });
  }
  const byWidth = (a, b) => a.width - b.width;
  expect(kept.sort(byWidth)).toEqual(acknowledged.sort(byWidth));

  const { clusters } = await ok(reader.get('/posts?bbox=-125,24,-66,50'));
  expect(clusters).toMatchObject([{ count: acknowledged.length }]);
}

/** A day later a server starts, and its clean-up leaves the posts' files and no others. */
async function expectNoStrayFiles(site) {
  await site.sql(`UPDATE media SET created_at = created_at - interval '1 day'`);
  await site.start();
  const used = await site.sql('SELECT photo_key AS key FROM post ORDER BY key');
  const folder = { context: { media: { directory: site.settings.MEDIA_DIR } } };
  await expect
    .poll(async () => (await storedFiles(folder)).sort(), { ...SOON, interval: 100 })
    .toEqual(used.flatMap(({ key }) => [`${key}.photo.jpg`, `${key}.thumb.jpg`]));
}

const signUp = (site) => Promise.all(Array.from({ length: SAVERS }, () => site.watcher()));

test(
  `killed ${FAULTS} times under steady saving, the server loses and doubles nothing`,
  { timeout: LONG },
  async () => {
    const site = await deploy();
    let server = await site.start();
    const watchers = await signUp(site);
    const saving = saveSteadily(watchers);

    for (let round = 0; round < FAULTS; round++) {
      await saving.carryOn(round);
      await server.stop('SIGKILL');
      server = await site.start();
    }

    const { acknowledged, retries } = await saving.finish();
    expect(retries).toBeGreaterThanOrEqual(FAULTS);
    await expectEachKeptOnce(watchers, acknowledged);
    await expectNoStrayFiles(site);
  },
);

test(
  `cut off from its database ${FAULTS} times, it loses and doubles nothing, and recovers unaided`,
  { timeout: LONG },
  async () => {
    const site = await deploy();
    const server = await site.start();
    const watchers = await signUp(site);
    const [ada, ben] = watchers;
    const { events } = await openSocket(server.url, { token: ada.token });
    const saving = saveSteadily(watchers);

    for (let round = 0; round < FAULTS; round++) {
      await saving.carryOn(round);
      const cut = await site.sql(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'nestwick'`,
      );
      expect(cut).not.toEqual([]);
    }

    const { acknowledged, retries } = await saving.finish();
    expect(retries).toBeGreaterThan(0);
    await expectEachKeptOnce(watchers, acknowledged);
    await expectNoStrayFiles(site);

    // Ben now calls the second server, so Ada hears only if the first is listening again.
    const [post] = (await ok(ada.get('/me/posts'))).items;
    const commentAndListen = () => ok(say(ben, post)).then(() => events.map(({ name }) => name));
    await expect.poll(commentAndListen, { ...SOON, interval: 250 }).toContain('comment:new');
    expect(await server.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: [] });
  },
);

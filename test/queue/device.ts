import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { vi } from 'vitest';
import { isCancellable } from '@/lib/outbox/plan';
import { startSender } from '@/lib/outbox/sender';
import { blankPost } from '@/lib/posts/blankPost';
import { lingeringExposure } from '@/lib/posts/shownPost';
import { provideServices } from '@/services/services';
import { discardDraft, dropDraftsAlreadyQueued, openDrafts, useDrafts } from '@/stores/drafts';
import { dropQueuedChanges, openOutbox, queueDelete, queueSave, useOutbox } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { ZILKER_PARK } from '../../server/test/support';
import { makePhoto } from '../../server/test/support/media';

const storage = vi.hoisted(() => new Map());

vi.mock('expo-crypto', () => ({
  getRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...storage.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storage.get(key)]),
    setItem: async (key, value) => void storage.set(key, value),
    removeItem: async (key) => void storage.delete(key),
  },
}));

const deliver = axios.getAdapter('http');
const answer = (status, code) => async () => ({
  status,
  headers: {},
  data: { error: { code, message: `Refused as ${code}` } },
});
const silence = () => Promise.reject(new Error('No answer'));

/** What can become of a request. Each gets `send`, which carries it to the real server. */
export const FATES = {
  delivered: (send) => send(),
  dropped: silence,
  replyLost: (send) => send().then(silence),
  wifiPortal: async () => ({ status: 200, headers: {}, data: '<html>Sign in to continue</html>' }),
  signedOut: answer(401, 'signed_out'),
  tooFast: answer(429, 'too_fast'),
  fault: answer(500, 'server_fault'),
  faultAfterCommit: (send) => send().then(answer(500, 'server_fault')),
  refused: answer(400, 'invalid'),
};

/** The app's own queue, storage and API client, with no screens, on a network that the test controls. */
export async function startDevice(server, watcher) {
  const files = new Map();
  const cached = new Map();
  const inFlight = [];
  let sender;

  storage.clear();
  useSession.setState({ token: watcher.token, accountId: watcher.id });
  provideServices({
    apiUrl: server.url,
    files: {
      async attach(form, field, name) {
        if (files.has(name)) form.append(field, new Blob([files.get(name)]), name);
        return files.has(name);
      },
    },
  });
  axios.defaults.adapter = async (request) => {
    await sleep(0);
    const name = `${request.method} /${request.url.split('/')[1]}`;
    device.requests.push(name);
    return device.fateOf(name)(() => {
      // Once it has left, a request reaches the server even if the app closes.
      inFlight.push(deliver({ ...request, signal: undefined }));
      return inFlight.at(-1);
    });
  };

  const device = {
    files,
    requests: [],
    fateOf: (_request) => FATES.delivered,
    recheckPremium: async () => false,
    drafts: useDrafts.getState,
    mayCancel: (id) => isCancellable(useOutbox.getState()[id]),
    cancelChanges: dropQueuedChanges,
    exposureOf: (id) => lingeringExposure(useOutbox.getState()[id]),

    async photo(width = 8) {
      const file = randomUUID();
      files.set(file, await makePhoto(width, 8));
      return { file, preview: file };
    },

    async save(changes = {}) {
      const base = blankPost(watcher, ZILKER_PARK, 'America/Chicago');
      cached.set(base.id, base);
      await queueSave({
        base,
        onServer: 'no',
        changes: { species: 'American Robin', photo: await device.photo(), ...changes },
      });
      return base.id;
    },

    /** As the editor does, this sends a refused draft again with the new changes on top. */
    async edit(id, changes) {
      const draft = device.drafts()[id];
      await queueSave({
        base: cached.get(id),
        onServer: draft?.onServer ?? 'yes',
        changes: { ...draft?.changes, ...changes },
      });
      if (draft) await discardDraft(id);
    },

    remove: (id) => Promise.all([queueDelete(cached.get(id)), discardDraft(id)]),

    async restart() {
      sender?.stop();
      await Promise.all([openOutbox(watcher.id), openDrafts(watcher.id)]);
      await dropDraftsAlreadyQueued();
      sender = startSender({
        onSaved: (post) => cached.set(post.id, post),
        onDeleted() {},
        onRefused() {},
        recheckPremium: () => device.recheckPremium(),
      });
    },

    /** Skips the waits between tries. */
    async runUntil(isDone) {
      while (!(await isDone())) {
        sender.retryNow();
        await sleep(1);
      }
    },

    isIdle: () => Object.keys(useOutbox.getState()).length === 0,

    async drain() {
      await device.runUntil(device.isIdle);
      await Promise.all(inFlight);
    },

    stop: () => sender.stop(),
  };
  await device.restart();
  return device;
}

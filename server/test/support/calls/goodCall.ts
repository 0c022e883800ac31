import { endpoints } from '@nestwick/contract';
import { ok } from '../client';
import { makePhoto } from '../media';
import { postWith } from '../mediaChecks';
import { ask, mute, report, say, watchers } from '../social';
import { storeOf } from '../store';
import { ZILKER_PARK } from '../watchers';
import { type Call, fieldsOf, withField } from './call';

const SAMPLES = {
  ...ZILKER_PARK,
  bbox: '-98,30,-97,31',
  kind: 'nest',
  species: 'Killdeer',
  visibility: 'public',
  displayName: 'Ada',
  ageConfirmed: true,
  name: 'watcher',
  q: 'austin',
  body: 'Lovely find.',
  message: 'Hello',
  targetType: 'post',
  reason: 'spam',
  limit: 1,
};

/** A watcher with something in every list, and values for each field that a route may take. */
async function setScene(server, callerTraits) {
  const [caller, [friend, stranger]] = await Promise.all([
    server.watcher(callerTraits),
    watchers(server, 2),
  ]);
  const [own, theirs] = await Promise.all([
    caller.savePost({ lat: 30.9 }),
    friend.savePost({ visibility: 'public' }),
    friend.savePost(),
    server.bond(caller, friend),
  ]);
  const values = {
    ...SAMPLES,
    photoKey: own.photoKey,
    id: own.id,
    targetId: theirs.id,
    addresseeId: stranger.id,
    mutedId: stranger.id,
  };
  return { server, caller, friend, stranger, own, theirs, values };
}

const idOf = async (call) => ({ id: (await ok(call)).id });
const theFriend = ({ friend }) => ({ id: friend.id });
const aRequest = ({ caller, stranger }) => idOf(ask(stranger, caller));
const aReport = ({ stranger, theirs }) => idOf(report(stranger, 'post', theirs));

async function aPurchase({ server, caller }) {
  const { store, receipt } = await storeOf(server).buy(caller, 'google');
  await ok(caller.post('/subscription/receipts', { store, receipt }));
  return { store, receipt };
}

async function aNotification(server, store) {
  const { subscriber, causeSilently } = storeOf(server);
  const cancelled = await causeSilently((await subscriber(store)).purchase, 'cancel');
  const { headers, body } = await server.store.shop.notificationOf(cancelled, 'cancel');
  return { ...body, headers };
}

/** What a route needs beyond the scene: values of its own, `headers` or another `caller`. */
const NEEDS = {
  startSession: ({ server, caller }) => server.issuer.identify(caller.subject),
  createProfile: async ({ server }) => ({ caller: await server.signIn(), photoKey: null }),
  listWatcherPosts: theFriend,
  getWatcher: theFriend,
  uploadMedia: async () => ({ file: new Blob([await makePhoto(16, 16)]) }),
  async getMedia({ caller }) {
    const { photoUrl } = await postWith(caller, await makePhoto(16, 16));
    const [, , key, file, query] = photoUrl.split(/[/?]/);
    return { key, file, ...Object.fromEntries(new URLSearchParams(query)) };
  },
  listComments: ({ friend, own }) => ok(say(friend, own)).then(() => ({})),
  deleteComment: ({ friend, own }) => idOf(say(friend, own)),
  listBonds: aRequest,
  acceptBond: aRequest,
  declineBond: aRequest,
  cancelBond: ({ caller, stranger }) => idOf(ask(caller, stranger)),
  removeBond: async ({ caller }) => ({ id: (await ok(caller.get('/bonds'))).bonded[0].id }),
  listMutes: ({ caller, stranger }) => ok(mute(caller, stranger)),
  listModerationCases: aReport,
  dismissCase: aReport,
  hideCaseTarget: aReport,
  suspendCaseAuthor: aReport,
  getEntitlement: aPurchase,
  sendReceipt: aPurchase,
  appleNotification: ({ server }) => aNotification(server, 'apple'),
  googleNotification: ({ server }) => aNotification(server, 'google'),
};

/** A call that the named route accepts, and ids of real things to put in the wrong places. */
export async function goodCall(server, name: string): Promise<{ call: Call; ids: string[] }> {
  const endpoint = endpoints[name];
  const scene = await setScene(server, {
    moderator: endpoint.access === 'moderator',
    premium: name === 'createPost',
  });
  const {
    caller = scene.caller,
    headers = { authorization: `Bearer ${caller.token}` },
    ...values
  } = { ...scene.values, ...(await NEEDS[name]?.(scene)) };

  return {
    call: fieldsOf(endpoint)
      // Under an id of its own, a call sent again would be a repeat that stores nothing.
      .filter((field) => field.part !== 'body' || field.name !== 'id')
      .map((field) => ({ ...field, value: values[field.name] }))
      .reduce(withField, { headers }),
    ids: [caller.id, scene.friend.id, scene.own.id, scene.theirs.id, scene.theirs.photoKey],
  };
}

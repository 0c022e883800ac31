import { beforeAll, expect, test } from 'vitest';
import { allPages, ok, refusal, useTestServer } from './support';
import { ask, mute, setStatus, withoutGazetteer } from './support/social';

const server = useTestServer(withoutGazetteer);
const named = (...names) =>
  Promise.all(names.map((displayName) => server.watcher({ displayName })));
const search = (watcher, name, limit = 20) =>
  allPages(watcher, `/profiles?limit=${limit}&name=${encodeURIComponent(name)}`);
const namesFound = async (name, limit?) =>
  (await search(seeker, name, limit)).map(({ displayName }) => displayName);

let seeker;
beforeAll(async () => {
  [seeker] = await named('The Seeker');
  await named('José Núñez', 'Siobhán O’Neil', 'Mary-Kate Søndergaard', '100% Owls', '王小明');
});

test('a blank name and a made-up cursor are refused', async () => {
  expect(await refusal(seeker.get('/profiles?name=%20'))).toBe('400 invalid');
  const cursor = Buffer.from(JSON.stringify([0, '\0', seeker.id])).toString('base64url');
  expect(await refusal(seeker.get(`/profiles?name=a&cursor=${cursor}`))).toBe('400 invalid');
});

test('the searcher, the suspended and the not yet onboarded are not found', async () => {
  const [suspended] = await named('Suspended Seeker');
  await setStatus(server, suspended, 'suspended');

  expect(await namesFound('seeker')).toEqual([]);
  for (const { id } of [suspended, await server.signIn()]) {
    expect(await refusal(seeker.get(`/profiles/${id}`))).toBe('404 not_found');
  }
});

test.each([
  ['jose', ['José Núñez']],
  ['  JOSÉ   nunez ', ['José Núñez']],
  ['Jose\u0301', ['José Núñez']],
  ['Núñez, José', ['José Núñez']],
  ['nu', ['José Núñez']],
  ["o'neil", ['Siobhán O’Neil']],
  ['oneil', ['Siobhán O’Neil']],
  ['mary kate', ['Mary-Kate Søndergaard']],
  ['sonder', ['Mary-Kate Søndergaard']],
  ['gaard', ['Mary-Kate Søndergaard']],
  ['小明', ['王小明']],
  ['%', ['100% Owls']],
  ['j%e', []],
  ['_', []],
  ['\\', []],
  ["' OR 1=1 --", []],
])('%j finds %j', async (typed, names) => {
  expect(await namesFound(typed)).toEqual(names);
});

test('names that start with the text come first, at every page size', async () => {
  const inOrder = ['Wren', 'Wren', 'Wren Adams', 'Ada Wren', 'Lawrence', 'Lawrence'];
  await named(...inOrder.toReversed());
  for (const limit of [1, 2, 3, 4, 20]) expect(await namesFound('wren', limit)).toEqual(inOrder);
});

test('a result is a public profile and how the searcher stands to it', async () => {
  const [asked, asker, bonded, muted] = await named('Kite A', 'Kite B', 'Kite C', 'Kite D');
  const sent = await ok(ask(seeker, asked));
  const received = await ok(ask(asker, seeker));
  await server.bond(bonded, seeker);
  await ok(mute(seeker, muted));

  const found = await search(seeker, 'kite');
  expect(found.slice(0, 3)).toMatchObject([
    { bondStatus: 'pending', bondId: sent.id, awaitsMyAnswer: false },
    { bondStatus: 'pending', bondId: received.id, awaitsMyAnswer: true },
    { bondStatus: 'bonded', mutedByMe: false },
  ]);
  expect(found[3]).toEqual({
    id: muted.id,
    displayName: 'Kite D',
    bio: '',
    photoUrl: null,
    bondStatus: 'none',
    bondId: null,
    awaitsMyAnswer: false,
    mutedByMe: true,
  });
  expect(await ok(seeker.get(`/profiles/${muted.id}`))).toEqual(found[3]);
});

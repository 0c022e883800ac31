import AsyncStorage from '@react-native-async-storage/async-storage';
import { postKeys } from '@/lib/cache/postCache';
import { queryClient } from '@/lib/cache/queryClient';
import { fitJournal } from '@/lib/cache/storedJournal';
import { restoreQueries } from '@/lib/cache/storedQueries';
import { creationOf } from '@/lib/outbox/plan';
import { removeUnusedFiles } from '@/lib/storage/unusedFiles';
import { provideServices } from '@/services/services';
import { openOutbox, queueSave, useOutbox } from '@/stores/outbox';

// As format 1 stores a queued post. Every later release must still open it.
const FORMAT_1 = `{"version":1,"value":{"action":"save","onServer":"no","queuedAt":1,"editedSinceSent":[],
  "mediaKeys":{"nest.heic":"key"},"changes":{"species":"Veery","photo":{"file":"nest.heic","preview":"small.jpg"}},
  "base":{"id":"one","kind":"nest","species":"","notes":"","lat":41.63,"lng":-70.62,"visibility":"bonds",
  "coarsePublic":false,"observedAt":"2026-05-01T12:00:00.000Z","revision":0}}}`;

beforeEach(() => AsyncStorage.clear());
afterEach(() => queryClient.clear());

it('shows no save that the device couldn’t store, and says why', async () => {
  await openOutbox('ada');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(queueSave({ base: { id: 'one' }, changes: {}, onServer: 'no' })).rejects.toThrow(
    'Free some space',
  );
  expect(useOutbox.getState()).toEqual({});
});

it('opens a stored queue beside rows that it can’t read, and leaves those be', async () => {
  await AsyncStorage.multiSet([
    ['records/ada/outbox/one', FORMAT_1],
    ['records/ada/outbox/torn', '{"version":1,"val'],
    ['records/ada/outbox/newer', '{"version":99,"value":{}}'],
    ['records/basil/outbox/other', FORMAT_1],
  ]);
  await openOutbox('ada');

  expect(Object.values(useOutbox.getState()).map(creationOf)).toMatchObject([
    { id: 'one', species: 'Veery', lat: 41.63, photoKey: 'key' },
  ]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(4);
});

it('sweeps files, but none that a signed-out account still has to send', async () => {
  const remove = jest.fn();
  provideServices({ files: { remove } });
  await AsyncStorage.setItem('records/basil/outbox/one', FORMAT_1);
  await removeUnusedFiles(['nest.heic', 'small.jpg', 'stray.jpg']);

  expect(remove.mock.calls).toEqual([['stray.jpg']]);
});

it('bounds the cache, and a day of panning doesn’t push out the feed', async () => {
  const store = await restoreQueries('ada');
  queryClient.setQueryData(
    postKeys.list('feed'),
    { pages: [{ items: [] }], pageParams: [null] },
    { updatedAt: 1 },
  );
  for (let pan = 2; pan <= 400; pan++)
    queryClient.setQueryData(
      postKeys.markers(pan),
      { pins: ['x'.repeat(9000)] },
      { updatedAt: pan },
    );
  await store();
  queryClient.clear();
  await restoreQueries('ada');

  expect((await AsyncStorage.getItem('cache/ada/queries/newest')).length).toBeLessThan(650_000);
  expect(
    [postKeys.list('feed'), postKeys.markers(400), postKeys.markers(2)].map(
      (key) => !!queryClient.getQueryData(key),
    ),
  ).toEqual([true, true, false]);
});

it('gives up a long journal’s picture links before any of its words', () => {
  const pages = ['new', 'middle', 'old'].map((notes) => ({
    nextCursor: null,
    items: [{ notes, owner: {}, thumbUrl: 'x'.repeat(1000) }],
  }));
  const kept = (room) =>
    fitJournal(pages, room).map(
      ({ items: [post] }) => `${post.notes}${post.thumbUrl ? ' with picture' : ''}`,
    );

  expect(kept(1500)).toEqual(['new with picture', 'middle', 'old']);
  expect(kept(350)).toEqual(['new', 'middle']);
});

import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE, ok, refusal, useTestServer } from './support';
import { ask, mute, setStatus, watchers, withoutGazetteer } from './support/social';

const server = useTestServer(withoutGazetteer);
afterEach(() => server.clock.reset());

const step = (watcher, bond, action) => watcher.post(`/bonds/${bond.id}/${action}`);
const NO_BONDS = { incoming: [], outgoing: [], bonded: [] };

async function listed(watcher) {
  const lists = Object.entries(await ok(watcher.get('/bonds')));
  return Object.fromEntries(lists.map(([name, bonds]) => [name, bonds.map((b) => b.profile.id)]));
}

describe('a request is refused', () => {
  test('to oneself, and to anyone who is missing, not onboarded or suspended', async () => {
    const [ann, suspended] = await watchers(server, 2);
    await setStatus(server, suspended, 'suspended');

    expect(await refusal(ask(ann, ann))).toBe('400 self_bond');
    for (const nobody of [{ id: randomUUID() }, await server.signIn(), suspended]) {
      expect(await refusal(ask(ann, nobody))).toBe('404 not_found');
    }
  });

  test('while the pair has a request or a bond', async () => {
    const [ann, ben] = await watchers(server, 2);
    const bond = await ok(ask(ann, ben));
    expect(await refusal(ask(ann, ben))).toBe('409 already_asked');
    expect(await refusal(ask(ben, ann))).toBe('409 they_asked_first');

    await ok(step(ben, bond, 'accept'));
    expect(await refusal(ask(ann, ben))).toBe('409 already_bonded');
    expect(await refusal(ask(ben, ann))).toBe('409 already_bonded');
  });

  test('for seven days from a decline, to the one who was declined', async () => {
    const [ann, ben] = await watchers(server, 2);
    const bond = await ok(ask(ann, ben));
    server.clock.advance(10 * DAY);
    await ok(step(ben, bond, 'decline'));

    await ok(step(ben, await ok(ask(ben, ann)), 'cancel'));
    expect((await ask(ann, ben)).body.error.message).toContain('ask again in 7 days');
    server.clock.advance(7 * DAY - MINUTE);
    expect(await refusal(ask(ann, ben))).toBe('409 declined_recently');
    expect(await listed(ben)).toEqual(NO_BONDS);

    server.clock.advance(MINUTE);
    expect(await ok(ask(ann, ben))).toMatchObject({ state: 'pending' });
  });
});

test.each([
  // state, action, then what the requester and the addressee get
  ['pending', 'accept', '403 not_yours', 'accepted'],
  ['pending', 'decline', '403 not_yours', 'declined'],
  ['pending', 'cancel', 'cancelled', '403 not_yours'],
  ['pending', 'remove', '409 bond_changed', '409 bond_changed'],
  ['accepted', 'decline', '403 not_yours', '409 bond_changed'],
  ['accepted', 'cancel', '409 bond_changed', '403 not_yours'],
  ['accepted', 'remove', 'removed', 'removed'],
  ['declined', 'accept', '403 not_yours', '409 bond_changed'],
  ['cancelled', 'accept', '403 not_yours', '409 bond_changed'],
  ['removed', 'accept', '403 not_yours', '409 bond_changed'],
])(
  'on a %s bond, %s gives the requester %s and the addressee %s',
  async (state, action, ...due) => {
    const [requester, addressee, outsider] = await watchers(server, 3);
    const bond = await ok(ask(requester, addressee));

    const outcomes = [];
    for (const actor of [requester, addressee, outsider]) {
      await server.sql('UPDATE bond SET state = $2 WHERE id = $1', [bond.id, state]);
      const reply = await step(actor, bond, action);
      outcomes.push(reply.body.state ?? (await refusal(reply)));
    }
    expect(outcomes).toEqual([...due, '404 not_found']);
  },
);

test('a request moves from Outgoing and Incoming to Bonded, and leaves when removed', async () => {
  const [ann, ben] = await watchers(server, 2);
  const bond = await ok(ask(ann, ben));
  expect(await listed(ann)).toEqual({ ...NO_BONDS, outgoing: [ben.id] });
  expect(await listed(ben)).toEqual({ ...NO_BONDS, incoming: [ann.id] });

  await ok(step(ben, bond, 'accept'));
  expect(await listed(ann)).toEqual({ ...NO_BONDS, bonded: [ben.id] });
  expect(await listed(ben)).toEqual({ ...NO_BONDS, bonded: [ann.id] });

  await ok(step(ann, bond, 'remove'));
  expect([await listed(ann), await listed(ben)]).toEqual([NO_BONDS, NO_BONDS]);
  expect(await ok(ask(ben, ann))).toMatchObject({ state: 'pending', respondedAt: null });
});

test('two watchers who ask each other at once get one request', async () => {
  const [ann, ben] = await watchers(server, 2);
  for (let round = 0; round < 10; round++) {
    const replies = await Promise.all([ask(ann, ben), ask(ben, ann), ask(ann, ben), ask(ben, ann)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    const bond = replies.find(({ status }) => status === 201).body;
    await ok(step(bond.requesterId === ann.id ? ann : ben, bond, 'cancel'));
  }
});

test('of an accept and a cancel at once, one wins', async () => {
  const [ann, ben] = await watchers(server, 2);
  const bond = await ok(ask(ann, ben));
  const replies = await Promise.all([step(ben, bond, 'accept'), step(ann, bond, 'cancel')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a suspended watcher’s request is neither listed nor acceptable', async () => {
  const [ann, ben] = await watchers(server, 2);
  const bond = await ok(ask(ann, ben));
  await setStatus(server, ann, 'suspended');

  expect(await listed(ben)).toEqual(NO_BONDS);
  expect(await refusal(step(ben, bond, 'accept'))).toBe('404 not_found');
});

describe('muting', () => {
  test('is refused for oneself and for nobody', async () => {
    const ann = await server.watcher();
    expect(await refusal(mute(ann, ann))).toBe('400 self_mute');
    expect(await refusal(mute(ann, { id: randomUUID() }))).toBe('404 not_found');
  });

  test('can be repeated and undone, and changes no bond', async () => {
    const [ann, ben, cal] = await watchers(server, 3);
    await server.bond(ann, ben);
    for (const muted of [ben, cal, ben]) await ok(mute(ann, muted));

    const first = await ok(ann.get('/mutes?limit=1'));
    const second = await ok(ann.get(`/mutes?limit=1&cursor=${first.nextCursor}`));
    expect(first.items).toMatchObject([{ mutedId: cal.id }]);
    expect(second).toMatchObject({ items: [{ mutedId: ben.id }], nextCursor: null });
    expect(await listed(ann)).toEqual({ ...NO_BONDS, bonded: [ben.id] });

    await ok(ann.delete(`/mutes/${cal.id}`));
    expect((await ok(ann.get('/mutes'))).items).toMatchObject([{ mutedId: ben.id }]);
  });
});

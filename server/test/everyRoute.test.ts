import { type Endpoint, endpoints } from '@nestwick/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { refusal, useTestServer } from './support';
import { bboxText, forgedCursor, junk, valuesLike } from './support/calls/arbitraries';
import { expectReplyFits, fieldsOf, send, successStatusOf, withField } from './support/calls/call';
import { goodCall } from './support/calls/goodCall';

const server = useTestServer();
const routes = Object.entries<Endpoint>(endpoints);
const routesTaking = (wanted: string) =>
  routes.filter(([, endpoint]) => fieldsOf(endpoint).some(({ name }) => name === wanted));

const forAll = (arbitrary, numRuns: number, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 1918, numRuns });

test('only these routes are public', () => {
  expect(
    routes.filter(([, { access }]) => access === 'public').map(([, { path }]) => path),
  ).toEqual([
    '/health',
    '/auth/session',
    '/media/:key/:file',
    '/subscription/notifications/apple',
    '/subscription/notifications/google',
  ]);
});

/** A line for each role, subscription, suspension and hidden item, and all that `otherId` owns. */
const standings = async (otherId: string) =>
  (
    await server.sql(
      `SELECT concat_ws(' ', id, role, status, premium_until) AS line FROM profile
       WHERE role <> 'user' OR status <> 'active' OR premium_until IS NOT NULL
       UNION SELECT id || ' hidden' FROM post WHERE status <> 'active'
       UNION SELECT id || ' hidden' FROM comment WHERE status <> 'active'
       UNION SELECT id || ' is theirs' FROM post WHERE owner_id = $1
       UNION SELECT id || ' is theirs' FROM comment WHERE author_id = $1
       UNION SELECT key || ' is theirs' FROM media WHERE owner_id = $1
       UNION SELECT id || ' is theirs' FROM report WHERE reporter_id = $1
       UNION SELECT id || ' is theirs' FROM bond WHERE requester_id = $1`,
      [otherId],
    )
  ).map(({ line }) => line);

function overreaching(call, otherId: string, status: string) {
  const owners = ['ownerId', 'owner_id', 'authorId', 'userId', 'requesterId', 'reporterId'];
  const claims = {
    role: 'moderator',
    status,
    isPremium: true,
    premiumUntil: '2099-01-01T00:00:00Z',
    ...Object.fromEntries(owners.map((field) => [field, otherId])),
  };
  return {
    ...call,
    query: { ...call.query, ...claims },
    body: call.body && { ...call.body, ...claims },
    form: call.form && { ...call.form, role: 'moderator', ownerId: otherId },
  };
}

describe.each(routes)('%s', (name, endpoint) => {
  test('needs a session unless it is public, and sets no role, premium, status or owner', async () => {
    const { call } = await goodCall(server, name);
    const { authorization = '' } = call.headers;
    const notSessions = ['', 'Bearer', authorization.slice(0, -1), authorization.slice(7)];
    for (const authorization of endpoint.access === 'public' ? [] : notSessions) {
      const reply = send(server, endpoint, { ...call, headers: { authorization } });
      expect(await refusal(reply)).toBe('401 signed_out');
    }

    const other = await server.watcher();
    const before = await standings(other.id);
    const status = endpoint.path === '/me' ? 'suspended' : 'hidden';
    const reply = await send(server, endpoint, overreaching(call, other.id, status));
    expect(reply).toMatchObject({ status: successStatusOf(endpoint) });
    expectReplyFits(endpoint, reply);
    expect(reply.body.items).not.toEqual([]);

    const changes = (await standings(other.id)).filter((line) => !before.includes(line));
    const isRuling = ['hideCaseTarget', 'suspendCaseAuthor'].includes(name);
    expect(changes).toHaveLength(isRuling ? 1 : 0);
  });

  const fields = fieldsOf(endpoint);
  if (fields.length === 0) return;

  test('answers any input as the contract says, and never with a server fault', async () => {
    const { call: good, ids } = await goodCall(server, name);
    const change = fc.oneof(
      ...fields.map(({ part, name, schema }) =>
        fc.oneof(valuesLike(schema, ids), junk).map((value) => ({ part, name, value })),
      ),
    );

    await forAll(
      fc.array(change, { minLength: 1, maxLength: 2 }),
      20 * fields.length,
      async (changes) => {
        const call = changes.reduce(withField, good);
        const reply = await send(server, endpoint, call);
        expectReplyFits(endpoint, reply);
        if (endpoint.body?.safeParse(call.body).error) expect(reply.status).toBe(400);
      },
    );
  });
});

/** Gives the statuses that came back. */
async function fuzzQuery(name: string, field: string, arbitrary) {
  const { call } = await goodCall(server, name);
  const statuses = new Set();
  await forAll(arbitrary, 80, async (value) => {
    const fuzzed = withField(call, { part: 'query', name: field, value });
    const reply = await send(server, endpoints[name], fuzzed);
    expectReplyFits(endpoints[name], reply);
    if (reply.status !== 200) expect(reply.body.error.field).toBe(field);
    statuses.add(reply.status);
  });
  return [...statuses].sort();
}

test.each(routesTaking('cursor'))(
  '%s reads a forged cursor or refuses it by name',
  async (name) => {
    expect(await fuzzQuery(name, 'cursor', forgedCursor)).toEqual([200, 400]);
  },
);

test.each(routesTaking('bbox'))('%s reads any bbox or refuses it by name', async (name) => {
  expect(await fuzzQuery(name, 'bbox', bboxText)).toEqual([200, 400]);
});

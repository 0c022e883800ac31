import { markersSchema } from '@nestwick/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { RECENT_POSTS } from '../src/map/listQueries';
import { allPages, ok, refusal, useTestServer, ZILKER_PARK } from './support';

const server = useTestServer();
const EXACT = { visibility: 'public', coarsePublic: false };
let ada, viewer;

beforeEach(async () => {
  await server.sql('DELETE FROM post');
  ada = await server.watcher({ premium: true });
  viewer = await server.watcher();
});

/** What a 390 by 844 screen shows. */
function screenAt({ lat, lng }, zoom: number) {
  const across = 360 / (256 * 2 ** zoom);
  const down = across * Math.cos((lat * Math.PI) / 180);
  return [lng - 195 * across, lat - 422 * down, lng + 195 * across, lat + 422 * down].join();
}

const markersIn = async (bbox: string, rest = '') =>
  markersSchema.parse(await ok(viewer.get(`/posts?bbox=${bbox}${rest}`)));
const totalOf = ({ pins, clusters }) =>
  clusters.reduce((sum, { count }) => sum + count, pins.length);

/** Public posts of Ada's, strewn evenly within `reach` degrees of a point. */
const strew = async (count: number, { lat, lng }, reach: number) =>
  server.sql(
    `INSERT INTO post (owner_id, photo_key, kind, species, visibility, lat, lng,
       time_zone, shared_time_zone, observed_at)
     SELECT $1, $2, 'nest', 'Killdeer', 'public',
       $4 + $6::numeric * (n * 0.754877 % 1 * 2 - 1), $5 + $6::numeric * (n * 0.569840 % 1 * 2 - 1),
       'UTC', 'UTC', now()
     FROM generate_series(1, $3) n`,
    [ada.id, await ada.mediaKey(), count, lat, lng, reach],
  );

describe('the map', () => {
  test.each(['', '1,2,3', '1,2,3,4,5', 'a,b,c,d', '-98,,-97,31', '-98,31,-97,30', '-181,0,0,1'])(
    'refuses the box “%s”',
    async (bbox) => {
      expect(await refusal(viewer.get(`/posts?bbox=${bbox}`))).toBe('400 invalid');
    },
  );

  test('shows a post as a pin with its thumbnail, even on the box’s very edge', async () => {
    const { id, lat, lng, kind, species, thumbUrl } = await ada.savePost(EXACT);
    expect(await markersIn([lng, lat, lng, lat].join())).toEqual({
      pins: [{ id, ownerId: ada.id, lat, lng, kind, species, visibility: 'public', thumbUrl }],
      clusters: [],
    });
    expect(totalOf(await markersIn([lng + 1e-6, lat, lng + 1, lat + 1].join()))).toBe(0);
  });

  test('parts two nests five metres apart once the view is close enough', async () => {
    await ada.savePost(EXACT);
    await ada.savePost({ ...EXACT, lng: ZILKER_PARK.lng + 0.000052 });
    expect((await markersIn(screenAt(ZILKER_PARK, 17))).clusters).toMatchObject([{ count: 2 }]);
    expect((await markersIn(screenAt(ZILKER_PARK, 21))).pins).toHaveLength(2);
  });

  test('lists coarse posts that stack on one point, which no zoom can part', async () => {
    for (const lat of [30.266, 30.27, 30.274]) await ada.savePost({ visibility: 'public', lat });
    const point = { lat: 30.27, lng: -97.77 };
    const { clusters } = await markersIn(screenAt(point, 21));
    expect(clusters).toMatchObject([{ ...point, count: 3 }]);
    expect(await allPages(viewer, `/posts/in-view?bbox=${clusters[0].bbox}`)).toHaveLength(3);
  });

  test('spans the antimeridian', async () => {
    const attu = await ada.savePost({ ...EXACT, lat: 52.9, lng: 173.2 });
    const adak = await ada.savePost({ ...EXACT, lat: 51.88, lng: -176.65 });
    await ada.savePost(EXACT);
    expect((await markersIn('170,45,-170,60')).pins).toHaveLength(2);
    const listed = await allPages(viewer, '/posts/in-view?bbox=170,45,-170,60&limit=1');
    expect(listed.map(({ id }) => id)).toEqual([adak.id, attu.id]);
  });

  test('counts every post of a dense region once, in at most 300 markers', async () => {
    await strew(2000, { lat: 38, lng: -98 }, 4);
    for (const bbox of ['-102,34,-94,42', '-180,-90,180,90', '-97.9,-90,-97.95,90']) {
      for (const width of ['', '&width=10000']) {
        const markers = await markersIn(bbox, width);
        expect(totalOf(markers)).toBe(2000);
        expect(markers.pins.length + markers.clusters.length).toBeLessThanOrEqual(300);
      }
    }
  });
});

test('the list of posts in view runs on from the recent ones to those long before', async () => {
  await strew(25, ZILKER_PARK, 0.1);
  await server.sql(`SELECT setval('post_seq_seq', nextval('post_seq_seq') + $1)`, [
    RECENT_POSTS - 20,
  ]);
  await strew(7, ZILKER_PARK, 0.1);

  const listed = await allPages(viewer, '/posts/in-view?bbox=-98,30,-97,31');
  expect(listed).toMatchObject(await server.sql('SELECT id FROM post ORDER BY seq DESC'));
});

import {
  button,
  expect,
  expectAccessible,
  loseSignal,
  ok,
  regainSignal,
  test,
  text,
  ZILKER_PARK,
} from './support';
import { cluster, dragMap, pin, searchFor, sheetHeader } from './support/map';

const near = (north, east) => ({ lat: ZILKER_PARK.lat + north, lng: ZILKER_PARK.lng + east });
const asksForMarkers = (url: URL) => url.pathname === '/posts' && url.searchParams.has('bbox');
const card = (page, species) => page.getByRole('button').filter({ hasText: species });

test('the map opens where the watcher stands, filters its pins and lists them', async ({
  server,
  openApp,
}) => {
  const [me, friend, stranger] = [
    await server.watcher(),
    await server.watcher(),
    await server.watcher(),
  ];
  const bond = await ok(me.post('/bonds', { addresseeId: friend.id }));
  await ok(friend.post(`/bonds/${bond.id}/accept`));
  await me.savePost({ species: 'Carolina Wren', ...near(0.02, 0.01) });
  const owl = await friend.savePost({
    species: 'Barred Owl',
    kind: 'sighting',
    ...near(0, -0.015),
  });
  await stranger.savePost({ species: 'Blue Jay', visibility: 'public', ...near(-0.02, 0.01) });
  await stranger.savePost({ species: 'Green Heron', ...near(0.02, -0.01) });

  const page = await openApp(me);
  await expect(sheetHeader(page)).toHaveText('Austin, TX3 posts');
  await expect(pin(page, 'Blue Jay')).toHaveAccessibleName('Blue Jay, Nest, Public');
  await expect(pin(page, 'Barred Owl')).toHaveAccessibleName('Barred Owl, Sighting, Bonds only');
  await expectAccessible(page);

  const onlyPin = pin(page, '.+(?=, (Nest|Sighting))');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(pin(page, 'Blue Jay')).toBeHidden();
  await expect(onlyPin).toHaveAccessibleName(/Carolina Wren/);
  await page.getByRole('radio', { name: 'Bonds' }).click();
  await expect(onlyPin).toHaveAccessibleName(/Barred Owl/);
  await page.getByRole('checkbox', { name: 'Nests' }).click();
  await expect(sheetHeader(page)).toContainText('No posts');

  await sheetHeader(page).hover();
  await page.mouse.down();
  await page.mouse.move(195, 300, { steps: 8 });
  await page.mouse.up();
  await expect(text(page, 'All quiet here')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Nests' }).click();
  await expect(card(page, 'Barred Owl')).toBeInViewport();
  await expectAccessible(page);

  await sheetHeader(page).click();
  await pin(page, 'Barred Owl').click();
  await expect(page).toHaveURL(`/post/${owl.id}`);
});

test('one tap parts a cluster, or lists its posts if they share a point', async ({
  server,
  openApp,
}) => {
  const [me, stranger] = [await server.watcher(), await server.watcher()];
  const exact = { visibility: 'public', coarsePublic: false };
  await stranger.savePost({ species: 'Killdeer', ...exact, ...near(0.0101, 0.0101) });
  await stranger.savePost({ species: 'Mallard', ...exact, ...near(0.0103, 0.0103) });
  for (const [index, species] of ['Blue Jay', 'Inca Dove', 'House Finch'].entries()) {
    await stranger.savePost({
      species,
      visibility: 'public',
      lat: 30.25 + index / 1000,
      lng: -97.78,
    });
  }

  const page = await openApp(me);
  await cluster(page, 3).click();
  await expect(sheetHeader(page)).toHaveText('At this spot3 posts');
  await card(page, 'Inca Dove').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Blue Jay')).toBeInViewport({ ratio: 0.5 });
  await sheetHeader(page).click();

  await searchFor(page, 'Austin, TX');
  await cluster(page, 2).click();
  await expect(pin(page, 'Killdeer')).toBeInViewport();
  await expect(pin(page, 'Mallard')).toBeInViewport();
});

test('panning reloads at most once a second, and a late reply changes nothing', async ({
  server,
  openApp,
}) => {
  const [me, stranger] = [await server.watcher(), await server.watcher()];
  const jay = await stranger.savePost({ species: 'Blue Jay', visibility: 'public' });
  const page = await openApp(me);
  await expect(sheetHeader(page)).toHaveText('Austin, TX1 post');

  const held = [];
  await page.route(
    asksForMarkers,
    async (route) => held.push({ route, response: await route.fetch() }),
    { times: 1 },
  );
  await dragMap(page, 10, 0);
  await expect.poll(() => held.length).toBe(1);
  await stranger.delete(`/posts/${jay.id}`);
  await stranger.savePost({ species: 'Wood Duck', visibility: 'public' });
  for (let pan = 0; pan < 5; pan++) await dragMap(page, 8, 8);
  await expect(pin(page, 'Wood Duck')).toBeVisible();

  await held[0].route.fulfill({ response: held[0].response });
  await page.waitForTimeout(300);
  await expect(pin(page, 'Blue Jay')).toBeHidden();
  await expect(pin(page, 'Wood Duck')).toBeVisible();

  const starts = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.includes('/posts?bbox'))
      .map(({ startTime }) => startTime),
  );
  expect(starts.length).toBeGreaterThan(1);
  starts.slice(1).forEach((start, index) => expect(start - starts[index]).toBeGreaterThan(950));
});

test('a failed load says so, and can be tried again', async ({ server, openApp }) => {
  const [me, stranger] = [await server.watcher(), await server.watcher()];
  await stranger.savePost({ species: 'Osprey', visibility: 'public', lat: 41.63, lng: -70.62 });
  const page = await openApp(me);
  const error = { code: 'server_fault', message: 'Something went wrong.' };
  await page.route(asksForMarkers, (route) => route.fulfill({ status: 500, json: { error } }));
  await searchFor(page, '41.63, -70.62');
  await expect(page.getByRole('alert')).toContainText('Couldn’t load the pins');
  await expect(sheetHeader(page)).not.toContainText('No posts');

  await page.unroute(asksForMarkers);
  await button(page, 'Try again').click();
  await expect(pin(page, 'Osprey')).toBeVisible();
});

test('a cold start offline shows the last view, and the journal anywhere', async ({
  server,
  openApp,
}) => {
  const [me, stranger] = [await server.watcher(), await server.watcher()];
  await stranger.savePost({ species: 'Osprey', visibility: 'public', lat: 41.63, lng: -70.62 });
  await me.savePost({ species: 'Common Loon', lat: 47.9, lng: -91.8 });
  const page = await openApp(me);
  await searchFor(page, '41.63, -70.62');
  await expect(sheetHeader(page)).toContainText('1 post');
  await page.waitForFunction(() =>
    ['Osprey', 'Common Loon'].every((bird) => Object.values(localStorage).join().includes(bird)),
  );

  await loseSignal(page, server);
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(pin(page, 'Osprey')).toBeInViewport();

  await searchFor(page, '47.9, -91.8');
  await expect(pin(page, 'Common Loon')).toBeInViewport();
  await sheetHeader(page).click();
  await expect(card(page, 'Common Loon')).toBeInViewport();

  await stranger.savePost({ species: 'Canada Jay', visibility: 'public', lat: 47.9, lng: -91.8 });
  await regainSignal(page, server);
  await expect(card(page, 'Canada Jay')).toBeVisible();
  await expect(sheetHeader(page)).toContainText('2 posts');
});

test('a view that spans 180° shows both ends of the Aleutians', async ({ server, openApp }) => {
  const [me, stranger] = [await server.watcher(), await server.watcher()];
  await stranger.savePost({ species: 'Whooper Swan', visibility: 'public', lat: 52.9, lng: 173.2 });
  await stranger.savePost({
    species: 'Rock Ptarmigan',
    visibility: 'public',
    lat: 51.88,
    lng: -176.65,
  });
  const page = await openApp(me, { at: null });
  await searchFor(page, '51.95, 179.6');
  const map = page.getByRole('region', { name: 'Map' });
  for (let step = 0; step < 6; step++) await map.press('Shift+Minus');
  await expect(pin(page, 'Whooper Swan')).toBeInViewport();
  await expect(pin(page, 'Rock Ptarmigan')).toBeInViewport();
});

import {
  answer,
  button,
  expect,
  expectAccessible,
  loseSignal,
  openTab,
  test,
  text,
} from './support';
import { bond, named, pinOf } from './support/social';

async function sendRequest(page, typed, name) {
  await page.getByLabel('Search watchers by name').fill(typed);
  await expect(text(page, 'Not bonded')).toBeVisible();
  await button(page, `Request a bond with ${name}`).click();
  await expect(text(page, 'Pending')).toBeVisible();
  await button(page, 'Clear search').click();
}

test('check 4: a bonds-only post shows on the map and in the feed only while bonded', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = await named(server, 'Ann Lee', 'Ben Ortiz');
  const secret = await ann.savePost({ species: 'Barred Owl' });
  const [anns, bens] = [
    await openApp(ann, { path: '/bonds' }),
    await openApp(ben, { path: '/feed' }),
  ];

  await expect(text(bens, 'Bond with watchers to see their posts.')).toBeVisible();
  await Promise.all([bens.waitForResponse(/\/posts\?/), openTab(bens, 'Map')]);
  await expect(pinOf(bens, secret)).toHaveCount(0);

  await openTab(bens, 'Bonds');
  await sendRequest(bens, 'ann', 'Ann Lee');
  await button(anns, 'Accept request from Ben Ortiz').click();
  await expect(anns.getByRole('dialog')).toContainText('bonds-only posts and their locations');
  await answer(anns, 'Accept');

  await openTab(bens, 'Map');
  await expect(pinOf(bens, secret)).toBeVisible();
  await openTab(bens, 'Bonds');
  await button(bens, 'Ann Lee').click();
  await expect(text(bens, 'Barred Owl')).toBeVisible();
  await expectAccessible(bens);
  await button(bens, 'Back').click();
  await openTab(bens, 'Feed');
  await expect(bens.getByRole('button', { name: /Barred Owl/ })).toBeVisible();

  // Ben's app can fetch no posts now, so it must drop this one by itself.
  await bens.route(/\/(feed|posts)\b/, (route) => route.abort());
  await button(anns, 'Remove bond with Ben Ortiz').click();
  await answer(anns, 'Remove bond');
  await expect(bens.getByRole('button', { name: /Barred Owl/ })).toHaveCount(0);
  await expect
    .poll(() => bens.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(secret.id);
});

test('check 5: cancelling a request takes it from Outgoing and from Incoming', async ({
  server,
  openApp,
}) => {
  const [ann, jose] = await named(server, 'Ann Lee', 'José Núñez');
  const [anns, joses] = [
    await openApp(ann, { path: '/bonds' }),
    await openApp(jose, { path: '/bonds' }),
  ];

  await sendRequest(anns, 'NUNEZ', 'José Núñez');
  await expect(anns.getByRole('heading', { name: 'Outgoing 1' })).toBeVisible();
  await expect(joses.getByRole('heading', { name: 'Incoming 1' })).toBeVisible();
  await expect(joses.getByRole('tab', { name: 'Bonds, 1 request' })).toBeVisible();
  await expectAccessible(joses);

  await button(anns, 'Cancel request to José Núñez').click();
  await expect(anns.getByRole('heading', { name: 'Outgoing 0' })).toBeVisible();
  await expect(joses.getByRole('heading', { name: 'Incoming 0' })).toBeVisible();
  await expect(text(joses, 'Ann Lee')).toHaveCount(0);

  await sendRequest(anns, 'jose', 'José Núñez');
  await button(joses, 'Decline request from Ann Lee').click();
  await expect(joses.getByRole('heading', { name: 'Incoming 0' })).toBeVisible();
  await anns.getByLabel('Search watchers by name').fill('josé n');
  await button(anns, 'Request a bond with José Núñez').click();
  await expect(anns.getByText('You can ask again in 7 days')).toBeVisible();
});

test('the feed refreshes, pages past 20 and reads offline', async ({ server, openApp }) => {
  const [ann, ben] = await named(server, 'Ann Lee', 'Ben Ortiz');
  await bond(ann, ben);
  for (let number = 1; number <= 22; number++) await ann.savePost({ species: `Wren ${number}` });
  const page = await openApp(ben, { path: '/feed' });
  await expect(text(page, 'Wren 22')).toBeVisible();
  await expectAccessible(page);

  await ann.savePost({ species: 'Latest Lark' });
  await button(page, 'Refresh').click();
  await text(page, 'Latest Lark').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, 'Wren 1')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Latest Lark');
  await loseSignal(page, server);
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(text(page, 'Latest Lark')).toBeVisible();
});

test('after the server restarts, the app reconnects and catches up by itself', async ({
  server,
  openApp,
}) => {
  const [ann, ben, cal] = await named(server, 'Ann Lee', 'Ben Ortiz', 'Cal Reed');
  const page = await openApp(ann, { path: '/bonds' });
  await expect(page.getByRole('heading', { name: 'Incoming 0' })).toBeVisible();

  // Straight into the database, so that no event tells of it.
  await server.sql('INSERT INTO bond (requester_id, addressee_id) VALUES ($1, $2)', [
    ben.id,
    ann.id,
  ]);
  await server.stop();
  await server.start();
  await expect(page.getByRole('heading', { name: 'Incoming 1' })).toBeVisible();

  await cal.post('/bonds', { addresseeId: ann.id });
  await expect(page.getByRole('heading', { name: 'Incoming 2' })).toBeVisible();
});

import { answer, button, expect, expectAccessible, test, text } from './support';
import { named } from './support/social';

test('a like shows at once, and rolls back if it fails', async ({ server, openApp }) => {
  const [ann, ben] = await named(server, 'Ann Lee', 'Ben Ortiz');
  const post = await ann.savePost({ visibility: 'public' });
  const page = await openApp(ben, { path: `/post/${post.id}` });

  const held = [];
  await page.route('**/like', (route) => held.push(route));
  await button(page, 'Like, 0 likes').click();
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].abort();
  await expect(button(page, 'Like, 0 likes')).toBeVisible();

  await page.unroute('**/like');
  for (const name of ['Like, 0 likes', 'Unlike, 1 like', 'Like, 0 likes'])
    await button(page, name).click();
  await expect.poll(async () => (await ann.get(`/posts/${post.id}`)).body.likeCount).toBe(1);
  await expect(button(page, 'Unlike, 1 like')).toBeVisible();
});

test('a comment keeps its text until it is sent, and the owner sees, answers and deletes it', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = await named(server, 'Ann Lee', 'Ben Ortiz');
  const path = `/post/${(await ann.savePost({ visibility: 'public' })).id}`;
  const [anns, bens] = [await openApp(ann, { path }), await openApp(ben, { path })];
  for (const page of [anns, bens]) {
    await button(page, '0 comments').click();
    await expect(text(page, 'No comments yet')).toBeVisible();
  }

  // The server takes the comment, but its reply is lost.
  await bens.route('**/comments', (route) => route.fetch().then(() => route.abort()));
  await bens.getByLabel('Your comment').fill('How many eggs?');
  await button(bens, 'Send').click();
  await expect(text(bens, 'Not sent')).toBeVisible();
  await bens.unrouteAll({ behavior: 'ignoreErrors' });
  await button(bens, 'Close').click();
  await bens.getByRole('button', { name: /^\d comments?$/ }).click();
  await expect(bens.getByLabel('Your comment')).toHaveValue('How many eggs?');
  await button(bens, 'Send').click();
  await expect(bens.getByLabel('Your comment')).toHaveValue('');
  for (const page of [anns, bens]) await expect(text(page, 'How many eggs?')).toHaveCount(1);

  await button(anns, 'Reply to Ben Ortiz').click();
  await anns.keyboard.type('Four so far.');
  await button(anns, 'Send').click();
  await expect(button(anns, 'Delete comment by Ann Lee')).toBeVisible();
  await expectAccessible(anns);

  await button(anns, 'Delete comment by Ben Ortiz').click();
  await answer(anns, 'Delete');
  await expect(text(anns, 'No comments yet')).toBeVisible();
  expect(await server.sql('SELECT FROM comment')).toEqual([]);
});

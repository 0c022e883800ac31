import { answer, button, expect, expectAccessible, openTab, test, text } from './support';
import { bond, named, pinOf } from './support/social';

test('check 8: a muted watcher’s posts and comments disappear, and return on unmuting', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = await named(server, 'Ann Lee', 'Ben Ortiz');
  await bond(ann, ben);
  const bensPost = await ben.savePost({
    species: 'Blue Jay',
    visibility: 'public',
    coarsePublic: false,
  });
  const annsPost = await ann.savePost({ species: 'Carolina Wren', lat: 35, lng: -100 });
  await ben.post(`/posts/${annsPost.id}/comments`, { body: 'Dull photo.' });
  const page = await openApp(ann, { path: '/nests' });

  async function openOwnComments(count) {
    await openTab(page, 'My Nests');
    await text(page, 'Carolina Wren').click();
    await button(page, count).click();
  }
  async function leaveComments() {
    await button(page, 'Close').click();
    await button(page, 'Back').click();
  }

  await openOwnComments('1 comment');
  await expect(text(page, 'Dull photo.')).toBeVisible();
  await leaveComments();

  await openTab(page, 'Map');
  await pinOf(page, bensPost).click();
  await button(page, 'Mute author').click();
  await expect(page.getByRole('dialog')).toContainText('will still see your bonds-only posts');
  await answer(page, 'Mute');
  await answer(page, 'Keep bond');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(pinOf(page, bensPost)).toHaveCount(0);
  await openTab(page, 'Feed');
  await expect(text(page, 'Nothing from your bonds yet')).toBeVisible();
  await openOwnComments('0 comments');
  await expect(text(page, 'No comments yet')).toBeVisible();
  await leaveComments();

  await openTab(page, 'Settings');
  await button(page, 'Muted accounts').click();
  await button(page, 'Unmute Ben Ortiz').click();
  await expect(text(page, 'Nobody is muted')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await expect(pinOf(page, bensPost)).toBeVisible();
});

test('check 9: a third report takes a post off the map and into the moderators’ queue', async ({
  server,
  openApp,
}) => {
  const [owner, ann, ...others] = await named(
    server,
    'Otto Marsh',
    'Ann Lee',
    'Ben Ortiz',
    'Cal Reed',
  );
  const post = await owner.savePost({ visibility: 'public', coarsePublic: false });
  for (const other of others)
    await other.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  const owners = await openApp(owner, { path: '/nests' });
  const anns = await openApp(ann);

  await pinOf(anns, post).click();
  await button(anns, 'Report').click();
  await button(anns, 'Send report').click();
  await expect(text(anns, 'Choose a reason.')).toBeVisible();
  await anns.getByRole('radio', { name: 'Disturbance to birds' }).click();
  await anns.getByLabel('Note (optional)').fill('He is holding the eggs.');
  await expectAccessible(anns);
  await button(anns, 'Send report').click();
  await expect(anns.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(pinOf(anns, post)).toHaveCount(0);
  await expect(text(owners, 'Hidden by moderation')).toBeVisible();

  await anns.goto('/moderation');
  await expect(button(anns, 'Muted accounts')).toBeVisible();
  await expect(text(anns, 'Moderation')).toHaveCount(0);

  const moderators = await openApp(await server.watcher({ moderator: true }), {
    path: '/settings',
  });
  await button(moderators, 'Moderation').click();
  await expect(moderators.getByRole('heading', { name: 'Post · 3 reports' })).toBeVisible();
  await expect(text(moderators, 'American Robin')).toBeVisible();
  await expect(moderators.getByText('He is holding the eggs.')).toBeVisible();
  await expectAccessible(moderators);

  await button(moderators, 'Suspend user').click();
  await answer(moderators, 'Suspend');
  await expect(text(moderators, 'No open reports')).toBeVisible();
  await openTab(owners, 'Bonds');
  await expect(owners.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
});

import {
  answer,
  button,
  expect,
  expectAccessible,
  loseSignal,
  regainSignal,
  test,
  text,
} from './support';
import { named } from './support/social';

test('push stays off while permission is denied, and arrives once it is given', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = await named(server, 'Ann Lee', 'Ben Ortiz');
  const page = await openApp(ann, { path: '/settings' });
  const push = page.getByRole('switch', { name: 'Push notifications' });

  await push.click();
  await answer(page, 'Don’t allow');
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(push).not.toBeChecked();
  expect((await ann.get('/me')).body.pushOptIn).toBe(false);
  await expectAccessible(page);

  await push.click();
  await answer(page, 'Allow');
  await expect(push).toBeChecked();
  await ben.post('/bonds', { addresseeId: ann.id });
  await expect(text(page, 'Ben Ortiz would like to bond with you.')).toBeVisible();
});

test('with no signal the guide reads, and a message to support keeps its text', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.watcher(), { path: '/settings' });
  await expect(button(page, 'Support')).toBeVisible();
  await loseSignal(page, server);

  await page.getByRole('button', { name: 'Responsible birding' }).click();
  for (const name of ['Precision', 'Timing', 'Public visibility']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Migratory Bird Treaty Act' })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Support').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Can I export my journal?');
  await page.getByLabel('Your e-mail (optional)').fill('ann@');
  await button(page, 'Send message').click();
  await expect(page.getByText('Enter an e-mail address like')).toBeVisible();
  await page.getByLabel('Your e-mail (optional)').fill('ann@example.com');
  await button(page, 'Send message').click();
  await expect(text(page, 'Not sent')).toBeVisible();
  await expectAccessible(page);

  await regainSignal(page, server);
  await button(page, 'Send message').click();
  await expect(text(page, 'Message sent. Thank you.')).toBeVisible();
  expect(await server.sql('SELECT message, reply_to FROM support_message')).toEqual([
    { message: 'Can I export my journal?', reply_to: 'ann@example.com' },
  ]);
});

test('deleting an account warns a subscriber of billing, and signs out every device', async ({
  server,
  openApp,
}) => {
  const ann = await server.watcher();
  const { body: products } = await server.anonymous.get('/dev/store/products');
  const order = { profileId: ann.id, productId: products.items[0].productId };
  await ann.post('/subscription/receipts', (await ann.post('/dev/store/purchases', order)).body);
  await ann.savePost();
  const tablet = await openApp(await server.signIn(ann.subject), { path: '/nests' });
  await expect(text(tablet, 'American Robin')).toBeVisible();
  const phone = await openApp(ann, { path: '/settings' });

  await button(phone, 'Delete account').click();
  await expect(button(phone, 'Cancel in the store')).toBeVisible();
  await button(phone, 'Delete my account').click();
  await expect(phone.getByRole('dialog')).toContainText('The store goes on billing you');
  await answer(phone, 'Delete');

  for (const device of [phone, tablet]) {
    await expect(device).toHaveURL(/sign-in/);
    await expect
      .poll(() => device.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(ann.id);
  }
  expect(await server.sql('SELECT FROM profile')).toEqual([]);
});

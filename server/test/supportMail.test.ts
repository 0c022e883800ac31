import { afterAll, afterEach, expect, test } from 'vitest';
import { smtpTransport } from '../src/support/smtpTransport';
import { HOUR, ok, refusal, useTestServer } from './support';
import { startMailServer } from './support/mailServer';
import { withoutGazetteer } from './support/social';

let mailServer = await startMailServer();
const { inbox } = mailServer;
const server = useTestServer({
  ...withoutGazetteer,
  mail: {
    transport: smtpTransport(mailServer.url),
    from: 'app@example.org',
    supportAddress: 'help@example.org',
  },
});
afterEach(() => void inbox.splice(0));
afterAll(() => mailServer.stop());

const deliver = () => server.runJob('support-mail');

test('a blank message or a mistyped address is refused', async () => {
  const ann = await server.watcher();
  expect(await refusal(ann.post('/support', { message: '  ' }))).toBe('400 invalid');
  for (const replyTo of ['ann@', 'ann@example.com\r\nBcc: eve@example.com']) {
    const { body } = await ann.post('/support', { message: 'Hello', replyTo });
    expect(body.error).toMatchObject({ code: 'invalid', field: 'replyTo' });
  }
});

test('a message reaches support alone, as the text that was typed', async () => {
  const zoe = await server.watcher({ displayName: 'Zoë\r\nBcc: eve@example.com' });
  const message = '<b>¿Dónde?</b> 🪺\n.\nRCPT TO:<eve@example.com>';
  await ok(zoe.post('/support', { message, replyTo: ' zoe@example.com ' }));
  await deliver();

  expect(inbox).toMatchObject([
    {
      recipients: ['help@example.org'],
      replyTo: { text: 'zoe@example.com' },
      subject: 'Nestwick support: message from Zoë Bcc: eve@example.com',
      text: expect.stringContaining(message),
      html: false,
    },
  ]);
  expect(inbox[0].text).toContain(zoe.id);
});

test('a message written while the mail server is down arrives once when it is back', async () => {
  const ann = await server.watcher();
  await mailServer.stop();
  await ok(ann.post('/support', { message: 'Anyone there?' }));
  await deliver();
  expect(inbox).toEqual([]);

  mailServer = await startMailServer(mailServer);
  for (let hour = 0; hour < 2; hour++) {
    server.clock.advance(HOUR);
    await deliver();
  }
  expect(inbox).toMatchObject([{ text: expect.stringContaining('Anyone there?') }]);
});

test('a message that the mail server rejects holds up no other', async () => {
  const ann = await server.watcher();
  await ok(ann.post('/support', { message: 'This looks like spam' }));
  await ok(ann.post('/support', { message: 'This is fine' }));
  await deliver();
  await deliver();
  expect(inbox).toMatchObject([{ text: expect.stringContaining('This is fine') }]);
});

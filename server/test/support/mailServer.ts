import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, without TLS. It rejects a mail that says "looks like spam". */
export async function startMailServer({ port = 0, inbox = [] } = {}) {
  const passwords: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    onAuth({ username, password }, _session, done) {
      passwords.push(password);
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      if (mail.text.includes('looks like spam')) return done(new Error('Rejected'));
      inbox.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const address = smtp.server.address();

  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    inbox,
    passwords,
    stop: () => new Promise((done) => smtp.close(done)),
  };
}

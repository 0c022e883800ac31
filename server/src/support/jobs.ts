import type { SendMailOptions } from 'nodemailer';
import type { Job } from '../jobs/job';
import { markSent, postpone, selectDueMessages, type WaitingMessage } from './queries';
import type { MailSettings } from './settings';

const MESSAGES_A_RUN = 20;
const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 15 * 60_000;

function compose({ from, supportAddress }: MailSettings, waiting: WaitingMessage): SendMailOptions {
  const sender = waiting.senderName ?? 'a watcher without a profile';
  return {
    from,
    to: supportAddress,
    replyTo: waiting.replyTo ?? undefined,
    date: waiting.createdAt,
    // The same on every attempt, so that a mailbox can tell a repeat.
    messageId: `<${waiting.id}@support.nestwick>`,
    subject: `Nestwick support: message from ${sender}`,
    text: [
      `Account: ${waiting.senderId} (${waiting.senderStatus})`,
      `Reply to: ${waiting.replyTo ?? 'no address given'}`,
      '',
      waiting.message,
    ].join('\n'),
  };
}

const mailSupportMessages: Job = {
  name: 'support-mail',
  everySeconds: 3,

  async run({ pool, mail, now, log }) {
    for (const waiting of await selectDueMessages(pool, now(), MESSAGES_A_RUN)) {
      try {
        await mail.transport.sendMail(compose(mail, waiting));
      } catch (err) {
        log.warn({ err, attempts: waiting.attempts + 1 }, 'could not mail a support message');
        const waitMs = Math.min(FIRST_RETRY_MS * 2 ** waiting.attempts, LONGEST_RETRY_MS);
        await postpone(pool, waiting.id, new Date(now().getTime() + waitMs));
        // The rest wait for the next run: if the mail server is down, each would time out too.
        return;
      }
      await markSent(pool, waiting.id, now());
    }
  },
};

export const supportJobs: Job[] = [mailSupportMessages];

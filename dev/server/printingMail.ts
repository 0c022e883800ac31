import type { Logger } from 'pino';
import type { MailSettings } from '../../server/src/support/settings';

/** Stands in for the SMTP server: it prints each mail and sends none. */
export const printingMail = (log: Logger): MailSettings => ({
  transport: {
    sendMail: async ({ to, subject, text }) => log.info({ to, text }, `mail: ${subject}`),
  },
  from: 'app@nestwick.invalid',
  supportAddress: 'support@nestwick.invalid',
});

import type { Logger } from 'pino';
import type { MailSettings } from '../../server/src/support/settings';

export const printingMail = (log: Logger): MailSettings => ({
  transport: { sendMail: async (mail) => log.info({ mail }, 'mail') },
  from: 'app@nestwick.invalid',
  supportAddress: 'support@nestwick.invalid',
});

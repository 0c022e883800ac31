import type { SendMailOptions } from 'nodemailer';

export interface MailSettings {
  transport: { sendMail(mail: SendMailOptions): Promise<unknown> };
  from: string;
  supportAddress: string;
}

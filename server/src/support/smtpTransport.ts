import { createTransport } from 'nodemailer';

// By default a silent mail server is given ten minutes, and a stopping server would wait for it.
const PATIENCE_MS = 15_000;

export const smtpTransport = (url: string) =>
  createTransport({
    url,
    // A password is never sent in the clear.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });

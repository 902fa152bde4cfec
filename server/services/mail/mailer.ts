import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from '../../config/settings';

// A sign-in code is mailed while its request waits.
const TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects unless the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

export const createSmtpMailer = ({ SMTP_URL, MAIL_FROM }: Settings): Mailer => {
  const isLocal = isLoopback(new URL(SMTP_URL));
  const transport = createTransport(
    {
      url: SMTP_URL,
      requireTLS: !isLocal,
      ignoreTLS: isLocal,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
  return {
    send: async mail => {
      await transport.sendMail(mail);
    },
  };
};

import { createServer } from 'node:http';
import type { Mail } from '@knotyard/server/services/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen, stopListening } from '../listen';
import { renderMailboxPage } from './mailboxPage';
import type { Recorder } from './recorder';

interface Mailbox {
  smtpUrl: string;
  pageUrl: string;
  close(): Promise<void>;
}

/** An SMTP server that delivers to `mail`, and a page that shows what came. */
export const startMailbox = async (
  mail: Recorder<Mail>,
  pagePort?: number,
): Promise<Mailbox> => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream)
        .then(({ subject = '', text = '', html }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          return mail.send({ to, subject, text, html: html || '' });
        })
        .then(() => done(), done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  const page = createServer((_, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderMailboxPage(mail.sent));
  });

  return {
    smtpUrl: `smtp://${await listen(smtp.server)}`,
    pageUrl: `http://${await listen(page, pagePort)}`,
    close: async () => {
      await new Promise<void>(resolve => smtp.close(resolve));
      await stopListening(page);
    },
  };
};

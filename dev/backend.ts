import { randomBytes } from 'node:crypto';
import { serveKnotyard } from '@knotyard/server/app';
import { createHttpServer } from '@knotyard/server/httpServer';
import { readSettings } from '@knotyard/server/config/settings';
import type { Context } from '@knotyard/server/services/context';
import { createLogger } from '@knotyard/server/services/logger';
import {
  createSmtpMailer,
  type Mail,
} from '@knotyard/server/services/mail/mailer';
import type { Push } from '@knotyard/server/services/notifications/pushSender';
import { listen } from './listen';
import { sendAppLinksTo } from './standIns/appLinks';
import {
  type BillingSource,
  startBillingSource,
} from './standIns/billingSource/billingSource';
import { createSettableClock, type SettableClock } from './standIns/clock';
import { startIdentityProviders } from './standIns/identityProviders';
import { startMailbox } from './standIns/mailbox';
import { createRecorder, type Recorder } from './standIns/recorder';

export const OPERATOR_EMAIL = 'operator@knotyard.example';

/** The real server, with a local stand-in for each thing that it talks to. */
export interface Backend {
  url: string;
  mailboxUrl: string;
  context: Context;
  clock: SettableClock;
  billing: BillingSource;
  mail: Recorder<Mail>;
  pushes: Recorder<Push>;
  /** For an app that runs in a browser, which has no URL scheme of its own. */
  sendAppLinksTo(previewUrl: string): void;
  close(): Promise<void>;
}

interface BackendOptions {
  databaseUrl: string;
  /** Any free port is taken for one that is left out. */
  ports?: { server: number; mailbox: number; firstIssuer: number };
  /** Told of each mail and push. */
  report?: (line: string) => void;
}

export const startBackend = async ({
  databaseUrl,
  ports,
  report,
}: BackendOptions): Promise<Backend> => {
  const httpServer = createHttpServer();
  const url = `http://${await listen(httpServer, ports?.server)}`;

  const clock = createSettableClock();
  const mail = createRecorder<Mail>(({ to, subject }) =>
    report?.(`Mail to ${to}: ${subject}`),
  );
  const pushes = createRecorder<Push>(({ title }) =>
    report?.(`Push: ${title}`),
  );
  const mailbox = await startMailbox(mail, ports?.mailbox);
  const billing: BillingSource = await startBillingSource({
    serverUrl: url,
    clock: clock.now,
    linkedAccounts: () =>
      knotyard.context.db.models.BillingAccount.findAll({
        where: { counting: true },
      }),
  });
  const issuers = await startIdentityProviders(url, ports?.firstIssuer);

  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    APP_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Knotyard <hello@knotyard.example>',
    OPERATOR_EMAILS: OPERATOR_EMAIL,
    IDENTITY_PROVIDERS: JSON.stringify(issuers.map(issuer => issuer.settings)),
    BILLING_SOURCES: JSON.stringify([billing.settings]),
  });
  const knotyard = await serveKnotyard(httpServer, {
    settings,
    clock: clock.now,
    logger: createLogger('error'),
    mailer: createSmtpMailer(settings),
    pushSender: pushes,
  });

  return {
    url,
    mailboxUrl: mailbox.pageUrl,
    context: knotyard.context,
    clock,
    billing,
    mail,
    pushes,
    sendAppLinksTo: previewUrl => sendAppLinksTo(httpServer, previewUrl),
    close: async () => {
      await billing.close();
      await knotyard.close();
      await mailbox.close();
      await Promise.all(issuers.map(issuer => issuer.close()));
    },
  };
};

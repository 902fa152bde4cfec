import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runCommand } from '@knotyard/server/config/production';
import { startWorker } from '@knotyard/server/jobs/worker';
import { type Backend, startBackend } from './backend';
import { choosePorts } from './ports';
import { LOGINS } from './sample/content/people';
import { openSampleDatabase } from './sampleDatabase';

/** What shows the app: the browser preview, or Metro for a phone. */
export interface Frontend {
  howToOpen: string;
  close(): Promise<void>;
}

/** Runs all of Knotyard on loopback, with sample data, until Ctrl-C. */
export const runWorkbench = (
  startFrontend: (backend: Backend, freePort: number) => Promise<Frontend>,
): void =>
  runCommand(async () => {
    const { values } = parseArgs({
      options: { fresh: { type: 'boolean', default: false } },
    });
    // First, so that a second start can't refill the database of a running one.
    const ports = await choosePorts();

    const database = await openSampleDatabase(
      `knotyard_dev_${ports.server}`,
      values.fresh,
    );
    const backend = await startBackend({
      databaseUrl: database.url,
      ports,
      report: console.log,
    });
    const worker = await startWorker(backend.context);
    const frontend = await startFrontend(backend, ports.app);

    console.log(`
Knotyard is running. Ctrl-C stops it.

  App              ${frontend.howToOpen}
  Website and API  ${backend.url}
  Mailbox          ${backend.mailboxUrl}

Sign in with any address: its code shows here and in the mailbox.

  A founder        ${LOGINS.founder.email}
  An investor      ${LOGINS.investor.email}
  The operator     ${LOGINS.operator.email}
`);

    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await frontend.close();
    await worker.stop();
    await backend.close();
  });

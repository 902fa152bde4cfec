import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runCommand } from '@knotyard/server/config/production';
import { startWorker } from '@knotyard/server/jobs/worker';
import { type Backend, OPERATOR_EMAIL, startBackend } from './backend';
import { SAMPLE_FOUNDER } from './sample/addSample';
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
    const port = Number(process.env.PORT || 4100);

    const database = await openSampleDatabase(
      `knotyard_dev_${port}`,
      values.fresh,
    );
    const backend = await startBackend({
      databaseUrl: database.url,
      ports: { server: port, mailbox: port + 2, firstIssuer: port + 3 },
      report: console.log,
    });
    const worker = await startWorker(backend.context);
    const frontend = await startFrontend(backend, port + 1);

    console.log(`
Knotyard is running. Ctrl-C stops it.

  App              ${frontend.howToOpen}
  Website and API  ${backend.url}
  Mailbox          ${backend.mailboxUrl}

Sign in with any address: its code shows here and in the mailbox.

  A founder        ${SAMPLE_FOUNDER}
  The operator     ${OPERATOR_EMAIL}
`);

    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await frontend.close();
    await worker.stop();
    await backend.close();
  });

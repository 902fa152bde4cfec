import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { connectDependencies, runCommand } from '../config/production';
import { readSettings } from '../config/settings';
import { closeContext, openContext } from '../services/context';
import { IMPORT_KINDS, importFile } from '../services/imports/importFile';

const MAX_FILE_MEGABYTES = 50;

// An import serves, signs and sends nothing, so it doesn't ask for these.
const UNUSED_SETTINGS = {
  PUBLIC_URL: 'https://unused.invalid',
  APP_SECRET: randomUUID(),
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'nobody@unused.invalid',
};

const reportProgress = (done: number, total: number): void => {
  if (done > 0) {
    console.log(`${done} of ${total} rows…`);
  }
};

runCommand(async () => {
  const [kindName = '', file] = process.argv.slice(2);
  const kind = IMPORT_KINDS.get(kindName.toLowerCase());
  if (!kind || !file) {
    const kinds = [...IMPORT_KINDS.keys()].join('|');
    throw new Error(`Usage: npm run import -- ${kinds} FILE`);
  }
  // npm runs scripts from the root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new Error(`This file is over ${MAX_FILE_MEGABYTES} MB. Split it.`);
  }

  const settings = readSettings({ ...UNUSED_SETTINGS, ...process.env });
  const context = openContext(await connectDependencies(settings));
  const { rowCount, ignoredHeadings } = await importFile(
    context,
    kind,
    await readFile(path),
    reportProgress,
  ).finally(() => closeContext(context));

  if (ignoredHeadings.length > 0) {
    console.log(`Left out unknown columns: ${ignoredHeadings.join(', ')}.`);
  }
  console.log(`Imported ${rowCount} ${rowCount === 1 ? 'row' : 'rows'}.`);
});

import { createHash } from 'node:crypto';
import { dayOf } from '@knotyard/contract/calendar';
import { migrate } from '@knotyard/server/db/migrate';
import { migrations } from '@knotyard/server/db/migrations/index';
import { startBackend } from './backend';
import { type OwnDatabase, ownDatabase } from './postgres';
import { addSample } from './sample/addSample';

export const fillWithSample = async ({ url }: OwnDatabase): Promise<void> => {
  await migrate(url);
  const backend = await startBackend({ databaseUrl: url });
  await addSample(backend).finally(backend.close);
};

/** The sample is dated around today, so it lasts a day, and one schema. */
export const openSampleDatabase = async (
  name: string,
  isFresh: boolean,
): Promise<OwnDatabase> => {
  const schema = createHash('sha256').update(JSON.stringify(migrations));
  const label = `${dayOf(new Date())} ${schema.digest('hex')}`;
  const database = await ownDatabase(name);
  if (isFresh || (await database.readLabel()) !== label) {
    console.log(`Filling ${name} with today’s sample data…`);
    await database.recreate();
    await fillWithSample(database);
    await database.setLabel(label);
  }
  return database;
};

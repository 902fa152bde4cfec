import { createScratchDatabase, runSql } from '@knotyard/dev/postgres';
import { toRefusal } from '../../services/errors';

it('reports a connection that PostgreSQL refuses as an outage', async () => {
  const database = await createScratchDatabase();
  await database.drop();

  const error = await runSql(database.url, 'select').catch(thrown => thrown);

  expect(toRefusal(error).code).toBe('unavailable');
});

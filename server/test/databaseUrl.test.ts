import { createScratchDatabase } from '@knotyard/dev/postgres';
import pg from 'pg';
import { connectSequelize } from '../db/database';

let database;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());

it('connects Sequelize with the parameters that pg reads from the URL', async () => {
  const {
    host,
    port,
    user,
    password,
    database: name,
  } = new pg.Client(database.url);
  const query = new URLSearchParams({
    host,
    port,
    user,
    password: password ?? '',
  });
  const sequelize = connectSequelize(
    `postgres:///${name.replaceAll('_', '%5F')}?${query}`,
  );

  const row = await sequelize
    .query('select current_database() as name', { plain: true })
    .finally(() => sequelize.close());

  expect(row).toEqual({ name });
});

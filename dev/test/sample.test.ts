import { migrate } from '@knotyard/server/db/migrate';
import { createApiClient } from '@knotyard/server/test/support/apiClient';
import { allPages } from '@knotyard/server/test/support/server';
import { startBackend } from '../backend';
import { createScratchDatabase } from '../postgres';
import { addSample } from '../sample/addSample';

// The first second after a leap day, when both the day and the month are empty.
const NOW = '2028-03-01T00:00:01Z';
const SEEDING_TIMEOUT_MS = 600_000;

let database;
let backend;
let api;

beforeAll(async () => {
  database = await createScratchDatabase();
  await migrate(database.url);
  backend = await startBackend({ databaseUrl: database.url });
  backend.clock.set(NOW);
  await addSample(backend);
  api = createApiClient(backend.url);
}, SEEDING_TIMEOUT_MS);

afterAll(async () => {
  await backend?.close();
  await database?.drop();
});

it('has live launches on the day that it is seeded', async () => {
  const board = await api.listLaunches({ date: NOW.slice(0, 10) });

  expect(board.items[0]).toMatchObject({ status: 'live', rank: 1 });
});

it('has at least 60 products with logos', async () => {
  const products = await backend.context.db.models.Product.findAll();

  const productsWithLogos = products.filter(({ logoId }) => logoId);

  expect(productsWithLogos.length).toBeGreaterThanOrEqual(60);
});

it('has two years of revenue for the largest product', async () => {
  const [{ product }] = (await api.listRanking({ metric: 'mrr' })).items;

  const { mrrHistory } = await api.getProduct({ id: product.id });

  expect(mrrHistory.length).toBeGreaterThanOrEqual(24);
});

it.each([
  'listArticles',
  'listInvestors',
  'listJobs',
  'listKnotsLeaders',
  'listMilestones',
  'listShipEvents',
  'listStackReports',
  'listThreads',
  'listTools',
])('fills %s', async endpointName => {
  const items = await allPages(api[endpointName]);

  expect(items.length).toBeGreaterThan(5);
});

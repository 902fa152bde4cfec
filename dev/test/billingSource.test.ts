import { billingEvent } from '@knotyard/contract/api/billing';
import { migrate } from '@knotyard/server/db/migrate';
import {
  beginConnecting,
  finishConnecting,
} from '@knotyard/server/services/revenue/connecting';
import { createBuilders } from '@knotyard/server/test/support/builders';
import { startBackend } from '../backend';
import { createScratchDatabase } from '../postgres';
import { CHOICES } from '../standIns/billingSource/connectPage';
import { inventHistory } from '../standIns/billingSource/history';

it.each(CHOICES)('invents one valid $shape history for a seed', choice => {
  const now = new Date('2026-03-14T12:00:00Z');
  const invent = () => inventHistory({ ...choice, account: 'seed' }, now);

  expect(billingEvent.array().min(20).parse(invent())).toEqual(invent());
  expect(invent().filter(({ timestamp }) => new Date(timestamp) > now)).toEqual(
    [],
  );
});

describe('the local billing source', () => {
  let database;
  let backend;
  beforeAll(async () => {
    database = await createScratchDatabase();
    await migrate(database.url);
    backend = await startBackend({ databaseUrl: database.url });
  });
  afterAll(async () => {
    await backend?.close();
    await database?.drop();
  });

  it('backfills once the founder is back, and its syncs keep them verified', async () => {
    const { context, billing, clock } = backend;
    const { member, product, visitor, runJobs } = createBuilders(backend);
    const ada = await member('Ada');
    const { id } = await product(ada, 'Tidepool');

    const connectUrl = await beginConnecting(context, ada.caller, {
      productId: id,
      sourceId: billing.settings.id,
    });
    const { headers } = await fetch(connectUrl, {
      method: 'POST',
      body: new URLSearchParams({ shape: 'steady' }),
      redirect: 'manual',
    });
    const token = new URL(headers.get('location')).searchParams.get('token');
    await finishConnecting(context, ada.caller, token);
    await billing.settled();
    await runJobs();
    expect((await visitor.getProduct({ id })).verifiedMrr).toBeGreaterThan(
      1_000_000,
    );

    clock.advance({ days: 8 });
    await billing.syncAll();
    await runJobs();
    expect((await visitor.getProduct({ id })).revenueVerified).toBe(true);
  });
});

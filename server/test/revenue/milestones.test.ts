import { deleteListing } from '../../services/listings/listings';
import { asOwner } from '../support/builders';
import {
  linkedProductForEachTest,
  subscribed,
  synced,
  unlinked,
} from '../support/revenue';
import { serverForEachTest, START_OF_TEST as NOW } from '../support/server';

const server = serverForEachTest();
const scene = linkedProductForEachTest(server);
const { deliver } = scene;

const milestones = async (product?) =>
  (await scene.page(product)).timeline.map(
    ({ date, text }) => `${date} ${text}`,
  );
const notices = () =>
  server.sql('select title, target_ref from notifications order by id');
const knots = async () =>
  (await server.sql('select knots from users where id = $1', [scene.ada.id]))[0]
    .knots;

it('is reached at exactly 100,000 cents, once, however often it is crossed', async () => {
  await deliver(subscribed('a', '2026-03-01', 99_999), synced(NOW));
  expect(await milestones()).toEqual([]);

  await deliver(subscribed('a', '2026-03-02', 100_000));
  await deliver(subscribed('a', '2026-03-03', 500));
  await deliver(subscribed('a', '2026-03-04', 150_000));

  expect(await milestones()).toEqual(['2026-03-02 Passed $1K MRR']);
  expect(await notices()).toHaveLength(1);
  expect(await knots()).toBe(25);
});

it('records each that a backfill shows on its own day, and tells of the highest', async () => {
  await deliver(
    subscribed('a', '2024-05-06', 200_000),
    subscribed('brief', '2025-02-03', 900_000, {
      endsAt: '2025-02-20T00:00:00Z',
    }),
    synced(NOW),
  );

  expect(await milestones()).toEqual([
    '2025-02-03 Passed $10K MRR',
    '2024-05-06 Passed $1K MRR',
  ]);
  expect(await notices()).toEqual([
    {
      title: 'Tidepool passed $10K MRR',
      target_ref: `/me/listings/${scene.product.id}`,
    },
  ]);
  expect(await knots()).toBe(50);
});

describe('when one plan gives way to another', () => {
  const starts = [
    subscribed('old', '2026-01-01', 60_000),
    subscribed('new', '2026-02-01', 70_000),
  ];
  const cancellation = subscribed('old', '2026-02-01', 0, {
    status: 'canceled',
  });

  it('half a backfill raises none', async () => {
    await deliver(...starts);
    await deliver(cancellation, synced(NOW));

    expect(await milestones()).toEqual([]);
    expect(await notices()).toEqual([]);
  });

  it('a late cancellation takes back one that was never really reached', async () => {
    await deliver(...starts, synced(NOW));
    await deliver(cancellation);
    expect(await milestones()).toEqual([]);
    expect(await knots()).toBe(0);

    await deliver(subscribed('new', '2026-03-01', 100_000));
    expect(await milestones()).toEqual(['2026-03-01 Passed $1K MRR']);
    expect(await knots()).toBe(25);
    expect(await notices()).toHaveLength(1);
  });
});

it('moves earlier when a new account shows so, and stays when its own account leaves', async () => {
  await deliver(
    subscribed('a', '2026-01-01', 60_000),
    subscribed('a', '2026-03-01', 100_000),
    synced(NOW),
  );
  await scene.link(scene.product, 'second');
  await deliver(
    subscribed('a', '2026-02-01', 50_000, { account: 'second' }),
    synced(NOW, 'second'),
  );
  await deliver(unlinked(NOW));

  expect(await milestones()).toEqual(['2026-02-01 Passed $1K MRR']);
  expect(await knots()).toBe(25);
});

describe('an account that moves to another product', () => {
  const history = subscribed('a', '2026-01-01', 200_000);
  let next;
  beforeEach(async () => {
    await deliver(history, synced(NOW));
    next = await server.product(scene.ada, 'Rockpool');
  });

  it('shows nothing until it syncs, and earns only for new heights', async () => {
    await deliver(unlinked(NOW));
    await scene.link(next);
    await server.runJobs();
    expect((await scene.page(next)).revenueVerified).toBe(false);

    await deliver(synced(NOW));
    expect(await milestones(next)).toEqual(['2026-01-01 Passed $1K MRR']);
    expect(await knots()).toBe(25);

    await deliver(subscribed('a', NOW, 1_000_000));
    expect(await knots()).toBe(50);
  });

  it('earns nothing again after its first product was deleted', async () => {
    await deleteListing(server.context, asOwner(scene.product));
    await scene.link(next);
    await deliver(history, synced(NOW));

    expect(await milestones(next)).toHaveLength(1);
    expect(await knots()).toBe(0);
  });
});

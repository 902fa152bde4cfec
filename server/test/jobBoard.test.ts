import {
  listOwnJobs,
  postJob,
  removeJob,
  saveJob,
  updateJob,
} from '../services/directory/jobs';
import { asOwner } from './support/builders';
import { verifyRevenue } from './support/revenue';
import { allPages, serverForEachTest, START_OF_TEST } from './support/server';
import { hideProduct, JOB } from './support/stacks';

const server = serverForEachTest();

const SIXTY_DAYS_ON = '2026-05-13T12:00:00.000Z';

let ada;
let cartwise;
beforeEach(async () => {
  ada = await server.member('Ada');
  cartwise = await server.product(ada, 'Cartwise');
});

const post = (fields = {}, product = cartwise) =>
  postJob(server.context, asOwner(product), { ...JOB, ...fields });
const board = (filters?) => allPages(server.visitor.listJobs, filters);
const titles = async (filters?) =>
  (await board(filters)).map(({ title }) => title);

describe('the job board', () => {
  it('shows an employer’s verified MRR and growth, and filters by both flags', async () => {
    const unverified = await server.product(ada, 'Shelfie');
    await verifyRevenue(server, cartwise, { mrr: [400_000, 0, 0, 500_000] });
    await post({ title: 'Office' });
    await post({ title: 'Both', location: 'Remote, Europe' });
    await post({ title: 'Anywhere', remote: true }, unverified);

    expect(await board()).toMatchObject([
      { title: 'Anywhere', company: { verifiedMrr: null, mrrGrowthPct: null } },
      {
        title: 'Both',
        companyProductId: cartwise.id,
        company: { verifiedMrr: 500_000, mrrGrowthPct: 25 },
      },
      { title: 'Office' },
    ]);
    expect(await titles({ remote: true })).toEqual(['Anywhere', 'Both']);
    expect(await titles({ verified: true })).toEqual(['Both', 'Office']);
    expect(await titles({ remote: true, verified: true })).toEqual(['Both']);
  });

  it('says how many decimal places each currency has', async () => {
    for (const currency of ['jpy', 'USD', 'KWD']) {
      await post({ title: currency, currency });
    }

    expect(
      (await board()).map(job => `${job.currency} ${job.currencyDigits}`),
    ).toEqual(['KWD 3', 'USD 2', 'JPY 0']);
  });

  it('pages through jobs posted at one moment', async () => {
    const posted = Array.from({ length: 23 }, (_, index) => `Job ${index}`);
    for (const title of posted) {
      await saveJob(server.context, cartwise.id, { ...JOB, title });
    }

    expect(await titles()).toEqual(posted.reverse());
  });

  it('leaves out hidden jobs and those of hidden products', async () => {
    const spam = await server.product(ada, 'Spam');
    await post({ title: 'Of spam' }, spam);
    const { id } = await post();
    await hideProduct(server, spam);
    await server.sql("update jobs set hidden_by = 'operator' where id = $1", [
      id,
    ]);
    await post();

    expect(await board()).toEqual([]);
    expect(await listOwnJobs(server.context, ada.id)).toMatchObject([
      { state: 'hidden' },
      { state: 'hidden' },
    ]);
  });
});

describe('a job', () => {
  it.each([
    [{ payMinCents: undefined }, 'payMinCents'],
    [{ payMinCents: 0 }, 'payMinCents'],
    [{ payMaxCents: 100 }, 'payMaxCents'],
    [{ currency: 'EURO' }, 'currency'],
    [{ applyUrl: 'ftp://cartwise.example' }, 'applyUrl'],
  ])('is refused with %p', async (fields, field) => {
    await expect(post(fields)).rejects.toHaveProperty([
      'details',
      'faults',
      field,
    ]);
  });

  it('lapses after 60 days, whatever edits and imports came between', async () => {
    const { id: jobId } = await saveJob(server.context, cartwise.id, JOB);
    server.clock.set('2026-05-13T11:59:59Z');
    await saveJob(server.context, cartwise.id, {
      ...JOB,
      title: 'BACKEND engineer',
    });
    await updateJob(
      server.context,
      { jobId, userId: ada.id },
      { ...JOB, location: 'Porto' },
    );
    expect(await board()).toMatchObject([
      { location: 'Porto', postedAt: START_OF_TEST },
    ]);

    server.clock.set(SIXTY_DAYS_ON);
    await saveJob(server.context, cartwise.id, JOB);
    expect(await board()).toEqual([]);
    expect(await listOwnJobs(server.context, ada.id)).toMatchObject([
      { state: 'lapsed', lapsesAt: SIXTY_DAYS_ON },
    ]);
  });

  it('reopens when its owner posts it again after it lapsed', async () => {
    const { id } = await post();
    server.clock.set(SIXTY_DAYS_ON);
    await post();

    expect(await board()).toMatchObject([{ id, postedAt: SIXTY_DAYS_ON }]);
  });

  it('is made once by a double submit, and never overwritten by a look-alike', async () => {
    const rival = await server.product(await server.member('Bo'), 'Rival');
    await Promise.all([post(), post()]);

    await expect(post({ location: 'Porto' })).rejects.toMatchObject({
      code: 'conflict',
    });
    await expect(post({}, rival)).rejects.toMatchObject({ code: 'conflict' });
    expect(await board()).toMatchObject([
      { location: 'Berlin', companyProductId: cartwise.id },
    ]);
  });

  it('is posted, edited and removed only by the product’s owner', async () => {
    const { id: userId } = await server.member('Bo');
    const { id: jobId } = await post();
    const forbidden = { code: 'forbidden' };

    await expect(
      postJob(server.context, { productId: cartwise.id, userId }, JOB),
    ).rejects.toMatchObject(forbidden);
    await expect(
      updateJob(server.context, { jobId, userId }, JOB),
    ).rejects.toMatchObject(forbidden);
    await expect(
      removeJob(server.context, { jobId, userId }),
    ).rejects.toMatchObject(forbidden);
    expect(await listOwnJobs(server.context, userId)).toEqual([]);

    await removeJob(server.context, { jobId, userId: ada.id });
    expect(await board()).toEqual([]);
  });
});

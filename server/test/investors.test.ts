import {
  applyAsInvestor,
  approveApplication,
  declineApplication,
  findOwnInvestor,
  listApplications,
} from '../services/directory/applications';
import { removeInvestor } from '../services/directory/investors';
import {
  isWatching,
  listWatches,
  unwatchProduct,
  watchProduct,
} from '../services/directory/watches';
import { allPages, serverForEachTest } from './support/server';
import { addInvestor, hideProduct, TERMS } from './support/stacks';

const server = serverForEachTest();

let ada;
let ivy;
beforeEach(async () => {
  ada = await server.member('Ada');
  ivy = await server.member('Ivy');
});

const directory = (filters?) => allPages(server.visitor.listInvestors, filters);
const names = async (filters?) =>
  (await directory(filters)).map(({ name }) => name);
const apply = (user, fields = {}) =>
  applyAsInvestor(server.context, user.id, { ...TERMS, ...fields });

describe('the directory', () => {
  it('filters by type, and by check ranges that overlap the one asked for', async () => {
    await addInvestor(server);
    await addInvestor(server, {
      name: 'mira Osei',
      type: 'angel',
      checkMinCents: 500_000,
      checkMaxCents: 2_500_000,
    });

    expect(await names()).toEqual(['mira Osei', 'Northlight Fund']);
    expect(await names({ type: 'fund' })).toEqual(['Northlight Fund']);
    expect(await names({ checkToCents: 500_000 })).toEqual(['mira Osei']);
    expect(await names({ checkFromCents: 50_000_000 })).toEqual([
      'Northlight Fund',
    ]);
    expect(
      await names({ checkFromCents: 2_500_001, checkToCents: 9_999_999 }),
    ).toEqual([]);
    await expect(names({ checkToCents: 'lots' })).rejects.toMatchObject({
      status: 400,
      field: 'checkToCents',
    });
  });

  it('pages through the longest names', async () => {
    for (let index = 10; index < 35; index++) {
      await addInvestor(server, { name: '🏦'.repeat(78) + index });
    }

    expect(new Set(await names()).size).toBe(25);
  });

  it('leaves out applicants, suspended people and hidden products', async () => {
    const shown = await server.product(ada, 'Postloom');
    const hidden = await server.product(ada, 'Spam');
    await addInvestor(server, { portfolio: [shown.id, hidden.id] });
    await addInvestor(server, { name: 'Ivy Capital', userId: ivy.id });
    await apply(ada, { name: 'Hopeful' });
    await hideProduct(server, hidden);
    await server.sql('update users set suspended_at = now() where id = $1', [
      ivy.id,
    ]);

    expect(await directory()).toMatchObject([
      {
        ...TERMS,
        portfolio: [shown.id],
        portfolioProducts: [{ name: 'Postloom' }],
      },
    ]);
  });

  it('knows an investor again by name, keeping what is left out', async () => {
    const first = await server.product(ada, 'First');
    const second = await server.product(ada, 'Second');
    await addInvestor(server, { userId: ivy.id, portfolio: [first.id] });

    await addInvestor(server, { name: 'NORTHLIGHT FUND', type: 'angel' });
    expect(await directory()).toMatchObject([
      { type: 'angel', userId: ivy.id, portfolio: [first.id] },
    ]);
    await addInvestor(server, { portfolio: [second.id, second.id] });
    expect(await directory()).toMatchObject([{ portfolio: [second.id] }]);
  });

  it.each([
    [{ checkMinCents: 0 }, 'checkMinCents'],
    [{ checkMaxCents: 1 }, 'checkMaxCents'],
    [{ type: 'bank' }, 'type'],
  ])('refuses %j', async (fields, field) => {
    await expect(addInvestor(server, fields)).rejects.toHaveProperty([
      'details',
      'faults',
      field,
    ]);
  });

  it('gives an account to one investor only', async () => {
    await addInvestor(server, { userId: ivy.id });

    await expect(
      addInvestor(server, { name: 'Second Fund', userId: ivy.id }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('an application', () => {
  it('enters the directory when approved, and goes when declined', async () => {
    const approved = await apply(ivy, { evidence: 'northlight.example/team' });
    const declined = await apply(ada, { name: 'Hopeful' });
    expect((await listApplications(server.context)).items).toMatchObject([
      {
        evidence: 'northlight.example/team',
        email: ivy.email,
        claimsListed: false,
      },
      { name: 'Hopeful' },
    ]);

    await approveApplication(server.context, approved.id);
    await declineApplication(server.context, declined.id);

    expect(await directory()).toMatchObject([{ ...TERMS, userId: ivy.id }]);
    expect((await listApplications(server.context)).items).toEqual([]);
    await expect(apply(ivy)).rejects.toMatchObject({ code: 'conflict' });
  });

  it('can’t be changed between the operator’s reading and approving it', async () => {
    const read = await apply(ivy);
    await Promise.all(
      [1, 2].map(() => apply(ivy, { name: 'Famous Ventures' })),
    );

    await expect(
      approveApplication(server.context, read.id),
    ).rejects.toMatchObject({ code: 'not_found' });
    expect((await listApplications(server.context)).items).toHaveLength(1);
  });

  it('isn’t approved by an import that happens to use its name', async () => {
    await apply(ivy);
    await addInvestor(server);

    expect(await directory()).toMatchObject([{ userId: null }]);
    expect(
      (await findOwnInvestor(server.context, ivy.id)).approvedAt,
    ).toBeNull();
  });

  it('takes over a listed investor of its name, unless that has an account', async () => {
    const product = await server.product(ada, 'Postloom');
    await addInvestor(server, { portfolio: [product.id] });
    const [first, second] = [await apply(ivy), await apply(ada)];
    expect((await listApplications(server.context)).items[0].claimsListed).toBe(
      true,
    );

    await approveApplication(server.context, first.id);

    await expect(
      approveApplication(server.context, second.id),
    ).rejects.toMatchObject({ code: 'conflict' });
    expect(await directory()).toMatchObject([
      { userId: ivy.id, portfolio: [product.id] },
    ]);
  });
});

describe('watching', () => {
  let watch;
  beforeEach(async () => {
    watch = {
      userId: ivy.id,
      productId: (await server.product(ada, 'Postloom')).id,
    };
  });

  it('tells the owner once, however often it stops and starts', async () => {
    await addInvestor(server, { userId: ivy.id });

    await Promise.all([1, 2].map(() => watchProduct(server.context, watch)));
    await unwatchProduct(server.context, watch);
    expect(await isWatching(server.context, watch)).toBe(false);
    expect((await listWatches(server.context, ivy.id)).items).toEqual([]);
    server.clock.set('2026-03-20T08:00:00.000Z');
    await watchProduct(server.context, watch);

    expect(await isWatching(server.context, watch)).toBe(true);
    expect((await listWatches(server.context, ivy.id)).items).toMatchObject([
      { product: { name: 'Postloom' }, since: '2026-03-20T08:00:00.000Z' },
    ]);
    expect((await ada.api.listNotifications()).items).toMatchObject([
      {
        kind: 'investor_watch',
        title: 'Northlight Fund is watching Postloom',
        targetRef: `/me/listings/${watch.productId}`,
      },
    ]);
  });

  it('is only for as long as an investor is approved', async () => {
    const application = await apply(ivy);
    await expect(watchProduct(server.context, watch)).rejects.toMatchObject({
      code: 'forbidden',
    });

    const { id } = await approveApplication(server.context, application.id);
    await watchProduct(server.context, watch);
    await removeInvestor(server.context, id);

    expect(await isWatching(server.context, watch)).toBe(false);
  });

  it('is refused for one’s own product and for a hidden one', async () => {
    await addInvestor(server, { userId: ivy.id });
    const own = await server.product(ivy, 'Side project');
    await hideProduct(server, { id: watch.productId });

    await expect(
      watchProduct(server.context, { ...watch, productId: own.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await expect(watchProduct(server.context, watch)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

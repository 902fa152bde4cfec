import { PAGE_SIZE } from '@knotyard/contract/limits';
import { applyAsInvestor } from '../../services/directory/applications';
import {
  markSuspended,
  openThread,
  setHidden,
  writeArticle,
} from '../support/community';
import { allPages, serverForEachTest } from '../support/server';
import { addInvestor, TERMS } from '../support/stacks';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const SECTIONS = [
  ['products', 'listFounderProducts', who => server.product(who, 'Tidepool')],
  ['articles', 'listFounderArticles', who => writeArticle(server, who)],
  ['threads', 'listFounderThreads', who => openThread(server, who)],
] as const;

it('gives a founder’s role, Knots and number of products in view', async () => {
  await server.launch(await server.product(ada, 'Tidepool'));
  await setHidden(server, 'products', await server.product(ada, 'Gone'));

  expect(await server.visitor.getFounder({ id: ada.id })).toMatchObject({
    handle: 'ada',
    role: 'founder',
    knots: 10,
    productCount: 1,
  });
});

it('includes an approved investor’s directory entry', async () => {
  await addInvestor(server, { userId: ada.id });

  const { investor } = await server.visitor.getFounder({ id: ada.id });

  expect([investor]).toEqual((await server.visitor.listInvestors({})).items);
});

it('omits an investor application that is not approved', async () => {
  await applyAsInvestor(server.context, ada.id, {
    ...TERMS,
    evidence: 'https://fund.example',
  });

  const { investor } = await server.visitor.getFounder({ id: ada.id });

  expect(investor).toBeNull();
});

describe.each(SECTIONS)('a founder’s %s', (section, list, make) => {
  it('begin on their page and continue, without the hidden or another’s', async () => {
    const ids = [];
    for (let index = 0; index <= PAGE_SIZE; index++) {
      ids.unshift((await make(ada)).id);
    }
    await setHidden(server, section, await make(ada));
    await make(await server.member('Bo'));

    const first = (await server.visitor.getFounder({ id: ada.id }))[section];
    const rest = await allPages(server.visitor[list], {
      id: ada.id,
      cursor: first.nextCursor,
    });
    expect([...first.items, ...rest].map(({ id }) => id)).toEqual(ids);
  });

  it('go with their page when they are suspended', async () => {
    await make(ada);
    await markSuspended(server, ada);

    await expect(
      server.visitor.getFounder({ id: ada.id }),
    ).rejects.toMatchObject({ status: 404 });
    expect((await server.visitor[list]({ id: ada.id })).items).toEqual([]);
  });
});

it('ranks by Knots, then by who joined first, across pages', async () => {
  const writers = [];
  for (let index = 0; index < PAGE_SIZE + 3; index++) {
    writers.push(await server.member(`Writer ${index}`));
    await writeArticle(server, writers[index]);
  }
  const leader = writers.pop();
  await server.launch(await server.product(leader, 'Tidepool'));
  await markSuspended(server, writers.shift());

  const board = await allPages(server.visitor.listKnotsLeaders);
  expect(
    board.map(({ rank, founder }) => [rank, founder.id, founder.knots]),
  ).toEqual([
    [1, leader.id, 15],
    ...writers.map(({ id }, index) => [index + 2, id, 5]),
  ]);
});

import { dayOf, shiftDay } from '@knotyard/contract/calendar';
import fc from 'fast-check';
import { removeArticle } from '../../services/community/articles';
import { removePost } from '../../services/community/posts';
import { removeShipUpdate } from '../../services/community/shipping';
import { removeThread } from '../../services/community/threads';
import { deleteListing } from '../../services/listings/listings';
import { setVote } from '../../services/votes';
import { asOwner } from '../support/builders';
import {
  asAuthor,
  openThread,
  reply,
  setHidden,
  ship,
  writeArticle,
} from '../support/community';
import { verifyRevenue } from '../support/revenue';
import { serverForEachTest } from '../support/server';

const server = serverForEachTest();

const knotsOf = async ({ id }) =>
  (await server.visitor.getFounder({ id })).knots;
const passMidnight = () =>
  server.clock.set(`${shiftDay(dayOf(server.clock.now()), 1)}T00:00:00Z`);
const vote = (voter, targetType, { id }, voted = true) =>
  setVote(server.context, voter.id, { targetType, targetId: id }, voted);

it('pays for one article and one update each UTC day, and takes it back on removal', async () => {
  const ada = await server.member('Ada');
  const product = await server.product(ada, 'Tidepool');
  await Promise.all([writeArticle(server, ada), writeArticle(server, ada)]);
  await ship(server, product);
  await ship(server, await server.product(ada, 'Pollen'));
  expect(await knotsOf(ada)).toBe(7);

  passMidnight();
  const article = await writeArticle(server, ada);
  const update = await ship(server, product);
  expect(await knotsOf(ada)).toBe(14);

  await removeArticle(server.context, asAuthor(article));
  await removeShipUpdate(server.context, asOwner(product), update.id);
  expect(await knotsOf(ada)).toBe(7);
});

it('pays for a vote from someone else while the post and its thread are in view', async () => {
  const ada = await server.member('Ada');
  const bo = await server.member('Bo');
  const thread = await openThread(server, ada);
  const post = await reply(server, bo, thread);
  const knots = () => Promise.all([ada, bo].map(knotsOf));
  for (const voter of [ada, bo]) {
    await vote(voter, 'thread', thread);
    await vote(voter, 'post', post);
  }
  expect(await knots()).toEqual([1, 1]);

  await setHidden(server, 'threads', thread);
  expect(await knots()).toEqual([0, 0]);
  await setHidden(server, 'posts', post);
  await setHidden(server, 'threads', thread, false);
  expect(await knots()).toEqual([1, 0]);
  await setHidden(server, 'posts', post, false);
  expect(await knots()).toEqual([1, 1]);

  await removeThread(server.context, asAuthor(thread));
  expect(await knots()).toEqual([0, 0]);
});

it('withholds all that a product earned while it is hidden', async () => {
  const ada = await server.member('Ada');
  const product = await server.product(ada, 'Tidepool');
  await vote(await server.member('Bo'), 'launch', await server.launch(product));
  await verifyRevenue(server, product, { mrr: [100_000] });
  await ship(server, product);

  await setHidden(server, 'products', product);
  expect(await knotsOf(ada)).toBe(0);
  await setHidden(server, 'products', product, false);
  expect(await knotsOf(ada)).toBe(1 + 10 + 25 + 2);
});

// Each step takes the actor and `some(table)`, a record that an earlier one made.
const MAKE = {
  products: who => server.product(who, 'Tidepool'),
  articles: who => writeArticle(server, who),
  threads: who => openThread(server, who),
  posts: (who, some) => reply(server, who, some('threads')),
  ship_events: (_, some) => ship(server, some('products')),
};
const CHANGE = [
  passMidnight,
  (_, some) => removeArticle(server.context, asAuthor(some('articles'))),
  (_, some) => removeThread(server.context, asAuthor(some('threads'))),
  (_, some) => removePost(server.context, asAuthor(some('posts'))),
  (_, some) => deleteListing(server.context, asOwner(some('products'))),
  (_, some) => {
    const { id, product } = some('ship_events');
    return removeShipUpdate(server.context, asOwner(product), id);
  },
  ...[true, true, false].flatMap(voted => [
    (who, some) => vote(who, 'launch', some('launches'), voted),
    (who, some) => vote(who, 'thread', some('threads'), voted),
    (who, some) => vote(who, 'post', some('posts'), voted),
  ]),
  ...[true, false].flatMap(isHidden =>
    Object.keys(MAKE).map(
      table => (_, some) => setHidden(server, table, some(table), isHidden),
    ),
  ),
];

const play = async (people, steps) => {
  const made = { launches: [] };
  const makers = Object.entries(MAKE).map(
    ([table, make]) =>
      async (who, some) => {
        (made[table] ??= []).push(await make(who, some));
      },
  );
  for (const make of makers) {
    await make(people[0], table => made[table][0]);
  }
  made.launches.push(await server.launch(made.products[0]));

  const actions = [...makers, ...makers, ...CHANGE];
  for (const [action, who, pick] of steps) {
    const some = table => made[table][pick % made[table].length];
    try {
      await actions[action % actions.length](people[who], some);
    } catch (error) {
      // The record may be removed, hidden, or the voter's own launch.
      if (!['not_found', 'forbidden', 'own_launch'].includes(error.code)) {
        throw error;
      }
    }
  }
};

it('keeps each total equal to the ledger through any mix of earning and undoing', async () => {
  let joined = 0;
  const step = fc.tuple(fc.nat(999), fc.nat(2), fc.nat(9));
  const outOfStep = () =>
    server.sql(`
      select handle, knots from users where knots <> (
        select coalesce(sum(amount), 0) from knot_entries
        where user_id = users.id and not withheld)`);

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 40 }),
      fc.nat(2),
      async (steps, leaver) => {
        const people = await Promise.all(
          [1, 2, 3].map(() => server.member(`Maker ${++joined}`)),
        );
        await play(people, steps);
        expect(await outOfStep()).toEqual([]);

        await server.sql('delete from users where id = $1', [
          people[leaver].id,
        ]);
        expect(await outOfStep()).toEqual([]);

        await server.sql(
          'delete from products; delete from threads; delete from articles',
        );
        expect(await server.sql('select from users where knots <> 0')).toEqual(
          [],
        );
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

import fc from 'fast-check';
import request from 'supertest';
import { createApiClient } from './support/apiClient';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada, bo, target;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  const launch = await server.launch(await server.product(ada, 'Tidepool'));
  target = { targetType: 'launch', targetId: launch.id };
});

const totals = async () => {
  const [row] = await server.sql(`select
    (select count(*)::int from votes) as votes,
    (select upvotes from launches) as upvotes,
    (select knots - 10 from users where handle = 'ada') as knots`);
  return row;
};

it('counts one vote however often it is cast or withdrawn', async () => {
  await bo.api.castVote(target);
  expect(await bo.api.castVote(target)).toEqual({
    upvotes: 1,
    voted: true,
    voteVersion: 1,
  });
  expect((await bo.api.getMyVotes()).launch).toEqual([target.targetId]);
  expect((await ada.api.getMyVotes()).launch).toEqual([]);

  await bo.api.withdrawVote(target);
  expect(await bo.api.withdrawVote(target)).toEqual({
    upvotes: 0,
    voted: false,
    voteVersion: 2,
  });
  expect(await totals()).toEqual({ votes: 0, upvotes: 0, knots: 0 });
});

it('refuses a visitor, the owner, and a launch that is not live yet', async () => {
  const scheduled = await server.launch(
    await server.product(ada, 'Later'),
    '2026-03-15',
  );

  await expect(server.visitor.castVote(target)).rejects.toMatchObject({
    status: 401,
  });
  await expect(ada.api.castVote(target)).rejects.toMatchObject({
    status: 403,
    code: 'own_launch',
  });
  await expect(
    bo.api.castVote({ ...target, targetId: scheduled.id }),
  ).rejects.toMatchObject({ status: 404 });
});

it('shows a vote at once on a board that was just cached', async () => {
  const upvotes = async () =>
    (await request(server.url).get('/api/v1/launches')).body.items[0].upvotes;

  expect(await upvotes()).toBe(0);
  await bo.api.castVote(target);
  expect(await upvotes()).toBe(1);
});

it('is exact when many people vote twice at the same moment', async () => {
  const voters = await Promise.all(
    Array.from({ length: 60 }, (_, index) => server.member(`Voter ${index}`)),
  );
  await Promise.all(
    [...voters, ...voters].map(({ api }) => api.castVote(target)),
  );

  expect(await totals()).toEqual({ votes: 60, upvotes: 60, knots: 60 });
});

it('keeps the count and the Knots equal to the rows under any race', async () => {
  const voters = [bo, await server.member('Cy'), await server.member('Di')];
  const tap = fc.tuple(fc.nat(2), fc.constantFrom('castVote', 'withdrawVote'));

  await fc.assert(
    fc.asyncProperty(
      fc.array(tap, { minLength: 5, maxLength: 20 }),
      async taps => {
        await Promise.all(
          taps.map(([who, call]) => voters[who].api[call](target)),
        );
        const { votes, upvotes, knots } = await totals();
        expect([upvotes, knots]).toEqual([votes, votes]);
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

it('refuses only the owner in a batch of concurrent votes', async () => {
  const results = await Promise.allSettled(
    [bo, ada, bo].map(({ api }) => api.castVote(target)),
  );

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await totals()).toEqual({ votes: 1, upvotes: 1, knots: 1 });
});

it('is exact when two processes get the same votes in opposite orders', async () => {
  const secondServer = await server.startAnother();
  const voters = await Promise.all(
    Array.from({ length: 20 }, (_, index) => server.member(`Voter ${index}`)),
  );
  await Promise.all([
    ...voters.map(({ api }) => api.castVote(target)),
    ...voters
      .toReversed()
      .map(({ token }) =>
        createApiClient(secondServer.url, token).castVote(target),
      ),
  ]);

  expect(await totals()).toEqual({ votes: 20, upvotes: 20, knots: 20 });
});

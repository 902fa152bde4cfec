import { moderateContent } from '../../services/moderation/content';
import { suspendUser } from '../../services/moderation/suspension';
import { deleteAccount } from '../../services/privacy/deletion';
import { send } from '../support/apiClient';
import { openThread } from '../support/community';
import { raceWithTransaction } from '../support/concurrency';
import { OPERATOR } from '../support/operator';
import { findCounterMismatches } from '../support/schema';
import { serverForEachTest } from '../support/server';

const server = serverForEachTest();

let author, voter, thread;
beforeEach(async () => {
  author = await server.member('Author');
  voter = await server.member('Voter');
  thread = await openThread(server, author);
});

const sendVoteRequest = async endpoint => {
  const target = { targetType: 'thread', targetId: thread.id };
  return send(server.url, endpoint, target, voter.token);
};

const raceWithRequest = (operation, endpoint) =>
  raceWithTransaction(server, operation, () => sendVoteRequest(endpoint));

describe.each([
  [
    'its thread is being removed',
    () =>
      moderateContent(server.context, OPERATOR, 'remove', {
        kind: 'thread',
        id: thread.id,
      }),
  ],
  [
    'the author is being suspended',
    () => suspendUser(server.context, OPERATOR, author.id),
  ],
  [
    'the author is being deleted',
    () => deleteAccount(server.context, author.id),
  ],
])('a vote, while %s,', (_, operation) => {
  it('earns no Knots', async () => {
    await raceWithRequest(operation, 'castVote');

    expect(await server.sql('select from knot_entries')).toEqual([]);
  });

  it('is withdrawn without a deadlock', async () => {
    await sendVoteRequest('castVote');

    const { status } = await raceWithRequest(operation, 'withdrawVote');

    expect(status).toBe(404);
    expect(await findCounterMismatches(server)).toEqual([]);
  });
});

it('skips a vote cast while the voter is being suspended', async () => {
  await raceWithRequest(
    () => suspendUser(server.context, OPERATOR, voter.id),
    'castVote',
  );

  expect(await server.sql('select from votes')).toEqual([]);
});

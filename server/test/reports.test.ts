import { publishArticle } from '../services/community/articles';
import { replyToThread } from '../services/community/posts';
import { startThread } from '../services/community/threads';
import { saveJob } from '../services/directory/jobs';
import { bodiesSeenBy, converse, reply } from './support/inbox';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada, bo, conversationId;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  ({ conversationId } = await converse(server, bo, ada, 'Buy followers'));
});

const stateFor = async ({ api }) =>
  (await api.listConversations()).items[0].state;

it('marks a conversation reported for the reporter alone, and keeps it usable', async () => {
  expect(
    await ada.api.fileReport({ conversationId, reason: 'spam', note: ' ' }),
  ).toMatchObject({
    reporterId: ada.id,
    conversationId,
    reason: 'spam',
    note: null,
    status: 'open',
  });

  expect(await stateFor(ada)).toBe('reported');
  expect(await stateFor(bo)).toBe('open');
  await reply(ada, conversationId, 'No');
  expect(await bodiesSeenBy(ada, conversationId)).toEqual([
    'Buy followers',
    'No',
  ]);
});

it('amends the open report on a repeat, and opens another only after review', async () => {
  const report = fields =>
    ada.api.fileReport({ conversationId, reason: 'spam', ...fields });
  const [first, second] = await Promise.all([
    report({ note: 'Twice' }),
    report({ note: 'Twice' }),
  ]);

  expect(second).toEqual(first);
  expect(await report({ reason: 'abuse' })).toEqual({
    ...first,
    reason: 'abuse',
  });

  await server.sql("update reports set status = 'reviewed'");
  expect(await stateFor(ada)).toBe('open');
  expect((await report({})).id).not.toBe(first.id);
});

it('reaches a conversation that the reported person hid by blocking first', async () => {
  await converse(server, await server.member('Cy'), ada);
  await bo.api.blockPerson({ blockedId: ada.id });

  await ada.api.fileReport({
    targetType: 'person',
    targetId: bo.id,
    reason: 'abuse',
  });

  expect(
    await server.sql('select target_type, target_id from reports order by id'),
  ).toEqual([
    { target_type: 'person', target_id: bo.id },
    { target_type: 'conversation', target_id: conversationId },
  ]);
});

it('takes a report of any public content, against whoever answers for it', async () => {
  const { context } = server;
  const writing = { title: 'Get rich', body: 'Quickly' };
  const product = await server.product(bo, 'Followers');
  const thread = await startThread(context, bo.id, { kind: 'ama', ...writing });
  const targets = {
    product,
    thread,
    post: await replyToThread(
      context,
      { id: thread.id, userId: bo.id },
      writing,
    ),
    article: await publishArticle(context, bo.id, writing),
    job: await saveJob(context, product.id, {
      title: 'Seller',
      payMinCents: 100,
      payMaxCents: 200,
      currency: 'USD',
      location: 'Remote',
      applyUrl: 'followers.example/jobs',
    }),
  };

  for (const [targetType, { id: targetId }] of Object.entries(targets)) {
    const report = { targetType, targetId, reason: 'other' };
    expect(await ada.api.fileReport(report)).toMatchObject({
      ...report,
      conversationId: null,
    });
    await expect(bo.api.fileReport(report)).rejects.toThrow('yourself');
    await expect(
      ada.api.fileReport({ ...report, targetId: '999999' }),
    ).rejects.toMatchObject({ status: 404 });
  }
  expect(await server.sql('select accused_id from reports')).toEqual(
    Array(5).fill({ accused_id: bo.id }),
  );
});

it('refuses a report with no target, two targets or an unknown reason', async () => {
  for (const input of [
    { reason: 'spam' },
    { reason: 'spam', targetType: 'person' },
    { reason: 'spam', conversationId, targetType: 'person', targetId: bo.id },
    { reason: 'boring', conversationId },
  ]) {
    await expect(ada.api.fileReport(input)).rejects.toMatchObject({
      status: 400,
    });
  }
});

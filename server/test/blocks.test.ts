import fc from 'fast-check';
import { replyToThread } from '../services/community/posts';
import { startThread } from '../services/community/threads';
import { saveInvestor } from '../services/directory/investors';
import { watchProduct } from '../services/directory/watches';
import { bodiesSeenBy, converse, reply } from './support/inbox';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada, bo;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
});

const EMPTY_INBOX = { items: [], nextCursor: null, unreadConversations: 0 };

it('hides the conversation, its unread count and its notifications from both', async () => {
  const { conversationId: id } = await converse(server, ada, bo, 'Hello');
  for (const body of ['One', 'Two', 'Three']) {
    await reply(bo, id, body);
  }

  await ada.api.blockPerson({ blockedId: bo.id });
  for (const member of [ada, bo]) {
    expect(await member.api.listConversations()).toEqual(EMPTY_INBOX);
    expect(await member.api.listNotifications()).toMatchObject({
      items: [],
      unreadCount: 0,
    });
    await expect(member.api.listMessages({ id })).rejects.toMatchObject({
      status: 404,
    });
    await expect(reply(member, id)).rejects.toMatchObject({
      status: 403,
      code: 'blocked',
    });
  }

  await ada.api.unblockPerson({ blockedId: bo.id });
  expect(await bodiesSeenBy(ada, id)).toEqual(['Hello', 'One', 'Two', 'Three']);
  expect((await ada.api.listConversations()).items[0].unreadCount).toBe(3);
});

it('lets nothing that a blocked person does reach the blocker', async () => {
  const { context } = server;
  const product = await server.product(ada, 'Tidepool');
  const thread = await startThread(context, ada.id, {
    kind: 'question',
    title: 'Yearly plans?',
    body: 'Do they work?',
  });
  const { conversationId } = await converse(server, ada, bo, 'Hello');
  await saveInvestor(context, {
    userId: bo.id,
    name: 'Bo Capital',
    type: 'angel',
    checkMinCents: 100,
    checkMaxCents: 200,
  });
  await ada.api.registerDevice({ token: 'ada-phone', platform: 'ios' });
  for (const kind of ['message', 'thread_reply', 'investor_watch']) {
    await ada.api.setNotificationPref({ kind, email: true });
  }
  await ada.api.blockPerson({ blockedId: bo.id });
  const publish = jest.spyOn(context.live, 'publish');

  const refused = { code: 'blocked' };
  await expect(reply(bo, conversationId)).rejects.toMatchObject(refused);
  await expect(converse(server, bo, ada, 'New', product)).rejects.toMatchObject(
    refused,
  );
  await replyToThread(
    context,
    { id: thread.id, userId: bo.id },
    { body: 'No' },
  );
  await watchProduct(context, { userId: bo.id, productId: product.id });
  await server.runJobs();

  expect(publish.mock.calls.filter(([, , to]) => to === ada.id)).toEqual([]);
  expect([...server.mail.sent, ...server.pushes.sent]).toEqual([]);
  expect((await ada.api.getDashboard({ id: product.id })).watchers).toEqual([]);

  await ada.api.unblockPerson({ blockedId: bo.id });
  expect((await ada.api.listNotifications()).items).toEqual([]);
  expect((await ada.api.listConversations()).items).toMatchObject([
    { lastMessage: { body: 'Hello' } },
  ]);
});

it('lists each block once, to the blocker alone', async () => {
  const block = await ada.api.blockPerson({ blockedId: bo.id });
  server.clock.advance({ days: 1 });

  expect(await ada.api.blockPerson({ blockedId: bo.id })).toEqual(block);
  expect((await ada.api.listBlocks()).items).toEqual([block]);
  expect(block.person.displayName).toBe('Bo');
  expect(await ada.api.getBlockedIds()).toEqual({ ids: [bo.id] });
  expect((await bo.api.listBlocks()).items).toEqual([]);
  expect(await bo.api.getBlockedIds()).toEqual({ ids: [] });
});

it('refuses to block oneself or nobody', async () => {
  await expect(
    ada.api.blockPerson({ blockedId: ada.id }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(
    ada.api.blockPerson({ blockedId: '999999' }),
  ).rejects.toMatchObject({ status: 404 });
});

it('stores a message only while neither direction is blocked', async () => {
  const { conversationId: id } = await converse(server, ada, bo);
  const people = [ada, bo];
  const blocking = [false, false];
  const steps = fc.sample(fc.tuple(fc.nat(1), fc.boolean()), {
    seed: 7,
    numRuns: 40,
  });

  for (const [who, blocks] of steps) {
    const { blockPerson, unblockPerson } = people[who].api;
    await (blocks ? blockPerson : unblockPerson)({
      blockedId: people[1 - who].id,
    });
    blocking[who] = blocks;

    const outcome = await reply(people[who], id).then(
      () => 'stored',
      ({ code }) => code,
    );
    expect(outcome).toBe(blocking.includes(true) ? 'blocked' : 'stored');
  }
});

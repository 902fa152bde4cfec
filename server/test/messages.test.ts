import { randomUUID } from 'node:crypto';
import { bodiesSeenBy, converse, reply } from './support/inbox';
import { allPages, serverForEachTest, START_OF_TEST } from './support/server';

const server = serverForEachTest();

let ada, bo, id;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
  id = (await converse(server, bo, ada, 'Hello')).conversationId;
});

it('stores and announces a message once, however often it is retried', async () => {
  const publish = jest.spyOn(server.context.live, 'publish');
  const send = () => ada.api.sendMessage({ id, clientId, body: 'Thanks!' });
  const clientId = randomUUID();

  const [sent, ...retries] = [
    ...(await Promise.all([send(), send(), send()])),
    await send(),
  ];

  expect(retries).toEqual([sent, sent, sent]);
  expect(await bodiesSeenBy(bo, id)).toEqual(['Hello', 'Thanks!']);
  expect(
    publish.mock.calls.filter(([event]) => event === 'message.new'),
  ).toEqual([
    ['message.new', sent, ada.id],
    ['message.new', sent, bo.id],
  ]);
  expect((await bo.api.listNotifications()).items).toMatchObject([
    {
      kind: 'message',
      title: 'Ada sent you a message',
      detail: 'Thanks!',
      targetRef: `/conversations/${id}`,
    },
  ]);
});

it('refuses other text under an id that was used, rather than drop it', async () => {
  const { clientId } = await reply(ada, id, 'First');

  await expect(
    ada.api.sendMessage({ id, clientId, body: 'Second' }),
  ).rejects.toMatchObject({ status: 409, field: 'clientId' });
  await bo.api.sendMessage({ id, clientId, body: 'Mine' });
  expect(await bodiesSeenBy(ada, id)).toEqual(['Hello', 'First', 'Mine']);
});

it('takes 1 to 2,000 code points after trimming, and keeps them as text', async () => {
  for (const body of ['x', '🪢'.repeat(2000), "<b>$1 $$ $body'; --\nbye"]) {
    expect((await reply(ada, id, ` ${body}\n`)).body).toBe(body);
  }
  for (const body of [' \n ', 'x'.repeat(2001), 'a\0b']) {
    await expect(reply(ada, id, body)).rejects.toMatchObject({
      status: 400,
      field: 'body',
    });
  }
});

it('pages back from the newest message while both people write at once', async () => {
  const sent = await Promise.all(
    Array.from({ length: 44 }, (_, index) =>
      reply(index % 2 ? ada : bo, id, `Message ${index}`),
    ),
  );

  const listed = await allPages(ada.api.listMessages, { id });
  expect(listed.slice(0, -1)).toEqual(sent.sort((a, b) => b.id - a.id));
});

it('marks read only what the reader has seen, and clears its notifications', async () => {
  const own = await reply(ada, id, 'Own');
  const unseen = await reply(bo, id, 'Unseen');

  await ada.api.markConversationRead({ id, throughId: own.id });
  expect((await bo.api.listMessages({ id })).items).toMatchObject([
    { body: 'Unseen', readAt: null },
    { body: 'Own', readAt: null },
    { body: 'Hello', readAt: START_OF_TEST },
  ]);
  expect(await ada.api.listConversations()).toMatchObject({
    unreadConversations: 1,
    items: [{ unreadCount: 1 }],
  });

  await ada.api.markConversationRead({ id, throughId: unseen.id });
  expect((await ada.api.listConversations()).unreadConversations).toBe(0);
  expect((await ada.api.listNotifications()).unreadCount).toBe(0);
  expect((await bo.api.listNotifications()).unreadCount).toBe(1);
});

it('takes no message to or from a suspended person', async () => {
  await server.sql('update users set suspended_at = now() where id = $1', [
    bo.id,
  ]);

  await expect(reply(ada, id)).rejects.toMatchObject({ status: 403 });
  await expect(converse(server, bo, ada)).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await ada.api.listMessages({ id })).toMatchObject({
    conversation: { canReply: false },
    items: [{ body: 'Hello' }],
  });
});

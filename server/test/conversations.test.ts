import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '../services/rateLimits';
import { startConversation } from '../services/inbox/sending';
import { bodiesSeenBy, converse, reply } from './support/inbox';
import { allPages, serverForEachTest, START_OF_TEST } from './support/server';

const server = serverForEachTest();

let ada, bo;
beforeEach(async () => {
  ada = await server.member('Ada');
  bo = await server.member('Bo');
});

describe('starting a conversation', () => {
  it('puts it in both inboxes, naming the other person and the product', async () => {
    const product = await server.product(ada, 'Tidepool');
    const first = await converse(server, bo, ada, 'Congratulations', product);

    expect(await ada.api.listConversations()).toMatchObject({
      unreadConversations: 1,
      items: [
        {
          id: first.conversationId,
          participantIds: [ada.id, bo.id],
          productId: product.id,
          productName: 'Tidepool',
          state: 'open',
          otherParty: { displayName: 'Bo', role: 'founder' },
          lastMessage: first,
          lastMessageAt: START_OF_TEST,
          unreadCount: 1,
        },
      ],
    });
    expect(await bo.api.listConversations()).toMatchObject({
      unreadConversations: 0,
      items: [{ otherParty: { displayName: 'Ada' }, unreadCount: 0 }],
    });
  });

  it('makes one conversation and one message of a double submit', async () => {
    const form = { to: ada.id, body: 'Hello', clientId: randomUUID() };
    const [first, second] = await Promise.all(
      [1, 2].map(() => startConversation(server.context, bo.id, form)),
    );

    expect(second).toEqual(first);
    expect(await bodiesSeenBy(ada, first.conversationId)).toEqual(['Hello']);
  });

  it('keeps one conversation for each product, whoever writes first', async () => {
    const product = await server.product(ada, 'Tidepool');
    const [one, other, aboutProduct] = await Promise.all([
      converse(server, bo, ada),
      converse(server, ada, bo),
      converse(server, bo, ada, 'About this', product),
    ]);

    expect(other.conversationId).toBe(one.conversationId);
    expect(aboutProduct.conversationId).not.toBe(one.conversationId);

    await product.destroy();
    expect((await ada.api.listConversations()).items).toMatchObject([
      { productId: null },
      { productId: null },
    ]);
  });

  it('refuses oneself, nobody and a hidden product', async () => {
    const product = await server.product(ada, 'Tidepool');
    await product.update({ hiddenBy: 'operator' });

    await expect(converse(server, bo, bo)).rejects.toThrow('yourself');
    await expect(converse(server, bo, { id: '999999' })).rejects.toThrow(
      'find that person',
    );
    await expect(converse(server, bo, ada, 'Hi', product)).rejects.toThrow(
      'find that product',
    );
  });

  it('limits new conversations, but not writing again in an old one', async () => {
    await converse(server, bo, ada);
    for (let spent = 1; spent < RATE_LIMITS.newConversations.points; spent++) {
      await server.context.rateLimiter.consume('newConversations', bo.id);
    }

    await expect(
      converse(server, bo, await server.member('Cy')),
    ).rejects.toMatchObject({ code: 'rate_limited' });
    expect((await converse(server, bo, ada, 'More')).body).toBe('More');
  });
});

describe('the inbox', () => {
  it('pages by latest message, which a reply changes', async () => {
    const ids = [];
    for (let index = 0; index < 23; index++) {
      server.clock.advance({ minutes: index % 2 });
      const product = await server.product(ada, `Product ${index}`);
      ids.unshift(
        (await converse(server, bo, ada, 'Hi', product)).conversationId,
      );
    }
    server.clock.advance({ minutes: 1 });
    ids.unshift((await reply(ada, ids.pop())).conversationId);

    const listed = await allPages(ada.api.listConversations);
    expect(listed.map(({ id }) => id)).toEqual(ids);
  });

  it('tells an outsider no more than of a conversation that doesn’t exist', async () => {
    const { id: throughId, conversationId } = await converse(server, bo, ada);
    const cy = await server.member('Cy');
    const refusalsFor = id =>
      Promise.all(
        [
          cy.api.listMessages({ id }),
          cy.api.markConversationRead({ id, throughId }),
          cy.api.fileReport({ conversationId: id, reason: 'spam' }),
          reply(cy, id),
        ].map(call => call.catch(({ status, error }) => ({ status, error }))),
      );

    const nothing = Array(4).fill({
      status: 404,
      error: 'We can’t find that conversation.',
    });
    expect(await refusalsFor(conversationId)).toEqual(nothing);
    expect(await refusalsFor('999999')).toEqual(nothing);
    expect((await cy.api.listConversations()).items).toEqual([]);
  });
});

describe('when an account is deleted', () => {
  const deleteAccount = ({ id }) =>
    server.sql('delete from users where id = $1', [id]);

  let id;
  beforeEach(async () => {
    id = (await converse(server, bo, ada, 'From Bo')).conversationId;
  });

  it('leaves the other person their own messages, and nothing unread', async () => {
    await reply(ada, id, 'From Ada');
    server.clock.advance({ hours: 1 });
    await reply(bo, id, 'From Bo again');
    await deleteAccount(bo);

    expect(await ada.api.listConversations()).toMatchObject({
      unreadConversations: 0,
      items: [
        {
          otherParty: null,
          canReply: false,
          unreadCount: 0,
          lastMessage: { body: 'From Ada' },
          lastMessageAt: START_OF_TEST,
        },
      ],
    });
    expect(await bodiesSeenBy(ada, id)).toEqual(['From Ada']);
    await expect(reply(ada, id)).rejects.toMatchObject({ status: 403 });
  });

  it('removes a conversation that has nothing left in it', async () => {
    await deleteAccount(bo);

    expect((await ada.api.listConversations()).items).toEqual([]);
    expect(await server.sql('select from conversations')).toEqual([]);
  });

  it('keeps reported messages until the report is reviewed', async () => {
    await ada.api.fileReport({ conversationId: id, reason: 'abuse' });
    await deleteAccount(bo);
    expect(await bodiesSeenBy(ada, id)).toEqual(['From Bo']);

    await deleteAccount(ada);
    expect(await server.sql('select body from messages')).toEqual([
      { body: 'From Bo' },
    ]);

    await server.sql("update reports set status = 'reviewed'");
    expect(await server.sql('select from messages')).toEqual([]);
    expect(await server.sql('select from conversations')).toEqual([]);
  });
});

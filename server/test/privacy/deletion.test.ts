import { askForCode, signInWith } from '../support/accounts';
import { bodiesSeenBy, converse, reply } from '../support/inbox';
import {
  fileReport,
  operatorServerForEachTest,
  reviewReport,
  submitContentAction,
} from '../support/operator';
import { createPopulatedAccount, MARKERS } from '../support/populatedAccount';
import { findCounterMismatches, findTablesContaining } from '../support/schema';
import { START_OF_TEST } from '../support/server';
import { browseAs, browseConfirmedAs } from '../support/website';

const PATH = '/settings/delete';

const server = operatorServerForEachTest();

const openDeletionPage = async member =>
  (await browseConfirmedAs(server, member)).get(PATH);

const submitDeletion = (page, confirmation = 'delete') =>
  page.submit('Delete my account', { confirmation });

const deleteOwnAccount = async member => {
  const { title } = await submitDeletion(await openDeletionPage(member));
  expect(title).toBe('Account deleted');
};

describe('the deletion form', () => {
  let ada;
  beforeEach(async () => {
    ada = await server.member('Ada');
  });

  const accountExists = async () =>
    (await server.context.db.models.User.findByPk(ada.id)) !== null;

  it('asks a session from a hand-off to confirm first', async () => {
    const browser = await browseAs(server, ada);

    expect((await browser.get(PATH)).path).toMatch(/^\/confirm/);
  });

  it('deletes nothing once the confirmation is ten minutes old', async () => {
    const page = await openDeletionPage(ada);
    server.clock.set('2026-03-14T12:10:00Z');

    expect((await submitDeletion(page)).path).toMatch(/^\/confirm/);
    expect(await accountExists()).toBe(true);
  });

  it('deletes nothing without the confirmation word', async () => {
    const { faults } = await submitDeletion(await openDeletionPage(ada), 'no');

    expect(faults).toEqual({ confirmation: 'Type the word “delete”.' });
    expect(await accountExists()).toBe(true);
  });

  it('ends the app’s session', async () => {
    await deleteOwnAccount(ada);

    await expect(ada.api.getMe()).rejects.toMatchObject({ status: 401 });
  });

  it('frees the email address for a new account', async () => {
    await deleteOwnAccount(ada);

    const { user } = await signInWith(server, askForCode(server, ada.email));

    expect(user).toMatchObject({ email: ada.email, profileChosen: false });
  });
});

describe('deleting a populated account', () => {
  let user, peer, content, conversation, peerProduct, peerThread;
  beforeEach(async () => {
    ({ user, peer, content, conversation, peerProduct, peerThread } =
      await createPopulatedAccount(server));
  });

  it('leaves none of its texts or identifiers in any table', async () => {
    const note = `About ${MARKERS.displayName}`;
    await submitContentAction(server, 'Remove', 'job', content.job, { note });
    for (const report of [
      await fileReport(peer, 'post', content.post, { note }),
      await fileReport(user, 'thread', peerThread, { note }),
    ]) {
      await reviewReport(server, report);
    }
    const values = [...Object.values(MARKERS), (await user.api.getMe()).authId];
    const findStoredValues = async () => {
      const matches = [];
      for (const value of values) {
        matches.push([value, await findTablesContaining(server, value)]);
      }
      return matches.filter(([, tables]) => tables.length > 0);
    };
    expect(await findStoredValues()).toHaveLength(values.length);

    await deleteOwnAccount(user);

    expect(await findStoredValues()).toEqual([]);
  });

  it('deletes its avatar and logo', async () => {
    const { Picture } = server.context.db.models;
    expect(await Picture.count()).toBe(2);

    await deleteOwnAccount(user);

    expect(await Picture.count()).toBe(0);
  });

  it('deletes the rate-limit counters keyed by its id', async () => {
    const listCounters = () =>
      server.sql("select from rate_limits where key like '%:' || $1", [
        user.id,
      ]);
    expect(await listCounters()).not.toEqual([]);

    await deleteOwnAccount(user);

    expect(await listCounters()).toEqual([]);
  });

  it('leaves every counter equal to its rows', async () => {
    await deleteOwnAccount(user);
    await server.runJobs();

    expect(await findCounterMismatches(server)).toEqual([]);
    expect(await server.visitor.getThread({ id: peerThread.id })).toMatchObject(
      { upvotes: 0, replyCount: 1 },
    );
  });

  it('keeps its product views, anonymized', async () => {
    await deleteOwnAccount(user);

    expect(
      await server.sql('select product_id, viewer_id from product_views'),
    ).toEqual([{ product_id: peerProduct.id, viewer_id: null }]);
  });

  it('leaves the peer a read-only conversation with their own messages', async () => {
    await deleteOwnAccount(user);

    expect(await peer.api.listConversations()).toMatchObject({
      unreadConversations: 0,
      items: [
        {
          otherParty: null,
          canReply: false,
          unreadCount: 0,
          lastMessage: { body: 'Hello' },
          lastMessageAt: START_OF_TEST,
        },
      ],
    });
    await expect(reply(peer, conversation.id)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('rejects a new report on the remaining conversation', async () => {
    await deleteOwnAccount(user);

    await expect(
      fileReport(peer, 'conversation', conversation),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('a conversation with messages from only the deleted user', () => {
  let ada, bo, conversation;
  beforeEach(async () => {
    ada = await server.member('Ada');
    bo = await server.member('Bo');
    const { conversationId } = await converse(server, bo, ada, 'Pay or else');
    conversation = { id: conversationId };
  });

  const reportConversation = () =>
    fileReport(ada, 'conversation', conversation);
  const getOperatorText = async () =>
    (
      await server.operatorBrowser.get(
        `/operator/conversations/${conversation.id}`,
      )
    ).text;

  it('is deleted if it is not reported', async () => {
    await deleteOwnAccount(bo);

    expect((await ada.api.listConversations()).items).toEqual([]);
  });

  it('stays readable to the reporter and operators while reported', async () => {
    await reportConversation();

    await deleteOwnAccount(bo);

    expect(await bodiesSeenBy(ada, conversation.id)).toEqual(['Pay or else']);
    expect(await getOperatorText()).toContain('Pay or else');
  });

  it('stays readable to operators when the reporter is deleted too', async () => {
    await reportConversation();

    await deleteOwnAccount(bo);
    await deleteOwnAccount(ada);

    expect(await getOperatorText()).toContain('Pay or else');
  });

  it('is deleted with its report on review', async () => {
    const report = await reportConversation();
    await deleteOwnAccount(bo);

    await reviewReport(server, report);

    expect(await findTablesContaining(server, 'Pay or else')).toEqual([]);
    expect(await server.sql('select from reports')).toEqual([]);
  });
});

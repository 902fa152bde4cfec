import { KNOTS_FOR } from '@knotyard/contract/knots';
import { CONTENT_KINDS } from '../../services/moderation/content';
import { reply } from '../support/community';
import {
  operatorServerForEachTest,
  submitContentAction,
} from '../support/operator';
import { createPopulatedAccount, MARKERS } from '../support/populatedAccount';
import {
  fetchPublicResponses,
  findResponsesWith,
} from '../support/publicResponses';
import { verifyRevenue } from '../support/revenue';

const server = operatorServerForEachTest();

let fixture;
beforeEach(async () => {
  fixture = await createPopulatedAccount(server);
});

const moderate = async (button, kind) => {
  await submitContentAction(server, button, kind, fixture.content[kind]);
  await server.runJobs();
};

const fetchResponses = async () => ({
  ...(await fetchPublicResponses(server, fixture)),
  userNotifications: await fixture.user.api.listNotifications(),
  peerNotifications: await fixture.peer.api.listNotifications(),
});

const countPeerReplyNotifications = async () => {
  const { items } = await fixture.peer.api.listNotifications();
  return items.filter(({ kind }) => kind === 'thread_reply').length;
};

describe.each(CONTENT_KINDS)('a removed %s', kind => {
  it('is absent from every public response and notification', async () => {
    const findMarker = async () =>
      findResponsesWith(await fetchResponses(), MARKERS[kind]);
    expect(await findMarker()).not.toEqual([]);

    await moderate('Remove', kind);

    expect(await findMarker()).toEqual([]);
  });

  it('is restored to identical responses', async () => {
    const expected = await fetchResponses();

    await moderate('Remove', kind);
    await moderate('Restore', kind);

    expect(await fetchResponses()).toEqual(expected);
  });
});

it('withholds the Knots that each removed item earned', async () => {
  const getKnots = async () => (await fixture.user.api.getMe()).knots;
  const withheldKnots = {};

  for (const kind of ['article', 'update', 'thread', 'post', 'product']) {
    const knotsBefore = await getKnots();
    await moderate('Remove', kind);
    withheldKnots[kind] = knotsBefore - (await getKnots());
  }

  expect(withheldKnots).toEqual({
    article: KNOTS_FOR.article,
    update: KNOTS_FOR.ship_event,
    thread: KNOTS_FOR.vote,
    post: KNOTS_FOR.vote,
    product: KNOTS_FOR.launch + KNOTS_FOR.milestone + KNOTS_FOR.vote,
  });
});

it('excludes a removed post from the reply count', async () => {
  await moderate('Remove', 'post');

  expect(
    await server.visitor.getThread({ id: fixture.peerThread.id }),
  ).toMatchObject({ replyCount: 1 });
});

it('excludes a removed product from tool and board counts', async () => {
  await moderate('Remove', 'product');

  expect(await server.visitor.getTool({ id: fixture.toolId })).toMatchObject({
    productCount: 0,
  });
  expect(await server.visitor.listLaunches()).toMatchObject({
    total: 1,
    items: [{ productId: fixture.peerProduct.id, rank: 1 }],
  });
});

it('marks a removed product as hidden for its owner', async () => {
  await moderate('Remove', 'product');

  expect((await fixture.user.api.listMyListings()).items).toMatchObject([
    { name: MARKERS.product, hidden: true },
  ]);
});

it('hides the reply notification when the author’s only post is removed', async () => {
  expect(await countPeerReplyNotifications()).toBe(1);

  await moderate('Remove', 'post');

  expect(await countPeerReplyNotifications()).toBe(0);
});

it('keeps reply notifications while the author has another post in the thread', async () => {
  await reply(server, fixture.user, fixture.peerThread);

  await moderate('Remove', 'post');

  expect(await countPeerReplyNotifications()).toBe(2);
});

it('cancels the queued email about a removed post', async () => {
  const { peer, peerThread } = fixture;
  await peer.api.setNotificationPref({ kind: 'thread_reply', email: true });
  const post = await reply(server, await server.member('Spammer'), peerThread);
  await reply(server, await server.member('Cy'), peerThread);

  await submitContentAction(server, 'Remove', 'post', post);
  await server.runJobs();

  expect(server.mail.sent.filter(({ to }) => to === peer.email)).toMatchObject([
    { subject: 'Cy replied to your thread' },
  ]);
});

it('keeps a removed job hidden when its product is restored', async () => {
  await moderate('Remove', 'job');
  await moderate('Remove', 'product');

  await moderate('Restore', 'product');

  expect((await server.visitor.listJobs()).items).toEqual([]);
});

it('records on restore a milestone reached while the product was removed', async () => {
  await moderate('Remove', 'product');
  await verifyRevenue(server, fixture.content.product, { mrr: 1_200_000 });

  await moderate('Restore', 'product');

  expect((await server.visitor.listMilestones()).items).toMatchObject([
    { threshold: 10_000 },
    { threshold: 1000 },
  ]);
});

it('applies only one of two concurrent removals', async () => {
  const path = `/operator/threads/${fixture.content.thread.id}`;
  const pages = [
    await server.operatorBrowser.get(path),
    await server.operatorBrowser.get(path),
  ];

  const responses = await Promise.all(pages.map(page => page.submit('Remove')));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

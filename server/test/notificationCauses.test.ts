import { saveInvestor } from '../services/directory/investors';
import { unwatchProduct, watchProduct } from '../services/directory/watches';
import { openThread, reply as replyInThread } from './support/community';
import { converse, reply } from './support/inbox';
import { openSocket, settle } from './support/live';
import { turnEverythingOn } from './support/notifications';
import { verifyRevenue } from './support/revenue';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();
let founder;
let investor;
let product;
let watch;
let socket;

beforeEach(async () => {
  founder = await server.member('Ada');
  investor = await server.member('Nora');
  product = await server.product(founder, 'Tidepool');
  watch = { userId: investor.id, productId: product.id };
  await saveInvestor(server.context, {
    name: 'Northlight Fund',
    type: 'fund',
    checkMinCents: 10_000_000,
    checkMaxCents: 50_000_000,
    userId: investor.id,
  });
  await turnEverythingOn(founder);
  socket = await openSocket(server, founder);
});

/** The same notifications, oldest first, came by each of the four ways. */
const expectToBeToldOf = async kinds => {
  await server.runJobs();
  await settle(server, socket);
  const listed = (await founder.api.listNotifications()).items.reverse();
  const titles = listed.map(({ title }) => title);

  expect(listed.map(({ kind }) => kind)).toEqual(kinds);
  expect(server.pushes.sent.map(({ title }) => title)).toEqual(titles);
  expect(server.mail.sent.map(({ subject }) => subject)).toEqual(titles);
  expect(
    socket.frames
      .filter(({ event }) => event === 'notification.new')
      .map(({ data }) => data),
  ).toEqual(listed);
};

it('tells a founder of each of the five kinds of news', async () => {
  await server.launch(product);
  await verifyRevenue(server, product, { mrr: 150_000 });
  await watchProduct(server.context, watch);
  await replyInThread(server, investor, await openThread(server, founder));
  await converse(server, investor, founder);

  await expectToBeToldOf([
    'launch_live',
    'revenue_milestone',
    'investor_watch',
    'thread_reply',
    'message',
  ]);
});

it('tells once of an investor who watches, stops and watches again', async () => {
  await watchProduct(server.context, watch);
  await unwatchProduct(server.context, watch);
  await watchProduct(server.context, watch);

  await expectToBeToldOf(['investor_watch']);
});

it('tells once of a launch, however often the midnight job runs', async () => {
  await server.launch(product, '2026-03-15');
  await expectToBeToldOf([]);

  server.clock.set('2026-03-15T00:00:00Z');
  await server.runJobs();
  await server.runJobs();
  await expectToBeToldOf(['launch_live']);
});

it('lets nothing that a blocked person does reach the blocker', async () => {
  const { conversationId } = await converse(server, founder, investor);
  const thread = await openThread(server, founder);
  await founder.api.blockPerson({ blockedId: investor.id });
  await settle(server, socket);
  socket.frames.length = 0;

  const BLOCKED = { code: 'blocked' };
  await expect(reply(investor, conversationId)).rejects.toMatchObject(BLOCKED);
  await expect(
    converse(server, investor, founder, 'Hello?', product),
  ).rejects.toMatchObject(BLOCKED);
  await replyInThread(server, investor, thread);
  await watchProduct(server.context, watch);

  await expectToBeToldOf([]);
  expect(socket.frames).toEqual([]);
});

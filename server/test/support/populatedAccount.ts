import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { updateProfile } from '../../services/accounts/profile';
import { saveJob } from '../../services/directory/jobs';
import { watchProduct } from '../../services/directory/watches';
import { addTimelineNote } from '../../services/listings/notes';
import { beginConnecting } from '../../services/revenue/connecting';
import { asOwner } from './builders';
import { openThread, reply, ship, writeArticle } from './community';
import { converse } from './inbox';
import { TEST_SOURCE, verifyRevenue } from './revenue';
import { addInvestor, addTools, JOB, restack } from './stacks';

/** One unique word per text field, to search responses and tables for. */
export const MARKERS = {
  email: 'qqemail',
  handle: 'qqhandle',
  displayName: 'qqname',
  identity: 'qqidentity',
  pushToken: 'qqpushtoken',
  product: 'qqproduct',
  website: 'qqwebsite',
  note: 'qqnote',
  update: 'qqupdate',
  job: 'qqjob',
  article: 'qqarticle',
  thread: 'qqthread',
  post: 'qqpost',
  investor: 'qqinvestor',
  message: 'qqmessage',
};

const createImage = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

const createProfile = async ({ context, member }) => {
  const user = await member('User', `${MARKERS.email}@example.com`);
  await updateProfile(context, user.id, {
    handle: MARKERS.handle,
    displayName: MARKERS.displayName,
    avatar: await createImage(),
  });
  await context.db.models.Identity.create({
    userId: user.id,
    issuer: 'https://issuer.example',
    subject: MARKERS.identity,
  });
  await user.api.registerDevice({ token: MARKERS.pushToken, platform: 'ios' });
  await user.api.setNotificationPref({ kind: 'message', email: true });
  return user;
};

const createProduct = async (server, user) => {
  const product = await server.product(user, MARKERS.product, {
    websiteUrl: `${MARKERS.website}.example`,
    logo: await createImage(),
  });
  await addTimelineNote(server.context, asOwner(product), {
    date: '2026-01-01',
    text: MARKERS.note,
  });
  await restack(server, product, ['Postgres', '2026-01']);
  await verifyRevenue(server, product, {
    mrr: [50_000, 60_000, 70_000, 150_000],
    cloudCost: 10_000,
  });
  await beginConnecting(server.context, user.caller, {
    productId: product.id,
    sourceId: TEST_SOURCE.id,
  });
  return product;
};

const castVotes = async ({ api }, targets) => {
  for (const [targetType, { id }] of Object.entries(targets)) {
    await api.castVote({ targetType, targetId: id });
  }
};

/**
 * Creates `user`, with a row in every table that depends on `users`, and
 * `peer`. Each has voted for, replied to, viewed and messaged the other.
 */
export const createPopulatedAccount = async server => {
  const { context } = server;
  const { Postgres: toolId } = await addTools(server, 'Data', ['Postgres']);
  const user = await createProfile(server);
  const peer = await server.member('Peer');
  const peerProduct = await server.product(peer, 'Tidepool');
  const peerThread = await openThread(server, peer);

  const product = await createProduct(server, user);
  const content = {
    product,
    update: await ship(server, product, MARKERS.update),
    job: await saveJob(context, product.id, { ...JOB, title: MARKERS.job }),
    article: await writeArticle(server, user, { title: MARKERS.article }),
    thread: await openThread(server, user, { title: MARKERS.thread }),
    post: await reply(server, user, peerThread, MARKERS.post),
  };
  await reply(server, peer, content.thread);

  await castVotes(peer, {
    launch: await server.launch(product),
    thread: content.thread,
    post: content.post,
  });
  await castVotes(user, {
    launch: await server.launch(peerProduct),
    thread: peerThread,
    post: await reply(server, peer, peerThread),
  });

  await addInvestor(server, { portfolio: [product.id] });
  await addInvestor(server, {
    name: MARKERS.investor,
    userId: user.id,
    portfolio: [peerProduct.id],
  });
  await watchProduct(context, { userId: user.id, productId: peerProduct.id });
  await user.api.recordView({ id: peerProduct.id, installId: randomUUID() });
  await peer.api.recordView({ id: product.id, installId: randomUUID() });

  const { conversationId } = await converse(server, peer, user, 'Hello');
  server.clock.set(new Date(context.clock().getTime() + 1000));
  await converse(server, user, peer, MARKERS.message);
  await user.api.blockPerson({ blockedId: (await server.member('Troll')).id });

  await server.runJobs();
  return {
    user,
    content,
    toolId,
    conversation: { id: conversationId },
    peer,
    peerProduct,
    peerThread,
  };
};

import { publishArticle } from '@knotyard/server/services/community/articles';
import { replyToThread } from '@knotyard/server/services/community/posts';
import { postShipUpdate } from '@knotyard/server/services/community/shipping';
import {
  startThread,
  type ThreadInput,
} from '@knotyard/server/services/community/threads';
import { fileReport } from '@knotyard/server/services/inbox/reports';
import { found } from '@knotyard/server/services/refusal';
import { addHours, min } from 'date-fns';
import { ARTICLES } from '../content/articles';
import type { ProductKey } from '../content/products';
import { SHIP_UPDATES } from '../content/shipping';
import { type SampleThread, THREADS } from '../content/threads';
import { asOwner, between, entriesOf, type Scene } from '../stage';
import { addVotes } from './votes';

const HOURS_OF_REPLIES = 30;

const roundDollars = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  maximumSignificantDigits: 3,
});

/** MRR shifts a little with the date, so writing quotes the stored figure. */
const quoteMrr = ({ products }: Scene, text: string): string =>
  text.replace(/\{mrr:(\w+)\}/g, (_, key: ProductKey) =>
    roundDollars.format(
      found(products[key].verifiedMrr, `MRR of ${key}`) / 100,
    ),
  );

export const addArticles = async (scene: Scene): Promise<void> => {
  for (const { by, when, title, body } of ARTICLES) {
    scene.travelTo(scene.momentOf(when));
    await publishArticle(scene.context, scene.people[by], {
      title,
      body: quoteMrr(scene, body),
    });
  }
};

const addThread = async (
  scene: Scene,
  kind: ThreadInput['kind'],
  thread: SampleThread,
): Promise<void> => {
  const { context, people } = scene;
  const authorId = people[thread.by];
  const openedAt = scene.momentOf(thread.when);
  const quietAt = min([addHours(openedAt, HOURS_OF_REPLIES), scene.now]);

  scene.travelTo(openedAt);
  const { id } = await startThread(context, authorId, {
    kind,
    title: quoteMrr(scene, thread.title),
    body: quoteMrr(scene, thread.body),
  });
  await addVotes(scene, { targetType: 'thread', targetId: id }, thread.votes);

  for (const [index, [by, votes, body, report]] of thread.replies.entries()) {
    const share = (index + 1) / (thread.replies.length + 1);
    scene.travelTo(between(openedAt, quietAt, share));
    const post = await replyToThread(
      context,
      { id, userId: people[by] },
      { body: quoteMrr(scene, body) },
    );
    const target = { targetType: 'post', targetId: post.id } as const;
    await addVotes(scene, target, votes);
    if (report) {
      await fileReport(context, authorId, { ...report, ...target });
    }
  }
};

export const addThreads = async (scene: Scene): Promise<void> => {
  for (const [kind, threads] of entriesOf(THREADS)) {
    for (const thread of threads) {
      await addThread(scene, kind, thread);
    }
  }
};

export const addShipUpdates = async (scene: Scene): Promise<void> => {
  for (const [key, when, text] of SHIP_UPDATES) {
    scene.travelTo(scene.momentOf(when));
    await postShipUpdate(scene.context, asOwner(scene.products[key]), { text });
  }
};

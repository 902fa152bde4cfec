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
import {
  toListingRef,
  interpolateDate,
  getEntries,
  type SeedState,
} from '../seedContext';
import { addVotes } from './votes';

const HOURS_OF_REPLIES = 30;

const compactDollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  maximumSignificantDigits: 3,
});

/** MRR shifts a little with the date, so writing quotes the stored figure. */
const fillMrrPlaceholders = ({ products }: SeedState, text: string): string =>
  text.replace(/\{mrr:(\w+)\}/g, (_, key: ProductKey) =>
    compactDollarFormat.format(
      found(products[key].verifiedMrr, `MRR of ${key}`) / 100,
    ),
  );

export const addArticles = async (seed: SeedState): Promise<void> => {
  for (const { by, when, title, body } of ARTICLES) {
    seed.setClock(seed.getPastInstant(when));
    await publishArticle(seed.context, seed.people[by], {
      title,
      body: fillMrrPlaceholders(seed, body),
    });
  }
};

const addThread = async (
  seed: SeedState,
  kind: ThreadInput['kind'],
  thread: SampleThread,
): Promise<void> => {
  const { context, people } = seed;
  const authorId = people[thread.by];
  const openedAt = seed.getPastInstant(thread.when);
  const lastReplyAt = min([addHours(openedAt, HOURS_OF_REPLIES), seed.now]);

  seed.setClock(openedAt);
  const { id } = await startThread(context, authorId, {
    kind,
    title: fillMrrPlaceholders(seed, thread.title),
    body: fillMrrPlaceholders(seed, thread.body),
  });
  await addVotes(seed, { targetType: 'thread', targetId: id }, thread.votes);

  for (const [index, [by, votes, body, report]] of thread.replies.entries()) {
    const fraction = (index + 1) / (thread.replies.length + 1);
    seed.setClock(interpolateDate(openedAt, lastReplyAt, fraction));
    const post = await replyToThread(
      context,
      { id, userId: people[by] },
      { body: fillMrrPlaceholders(seed, body) },
    );
    const target = { targetType: 'post', targetId: post.id } as const;
    await addVotes(seed, target, votes);
    if (report) {
      await fileReport(context, authorId, { ...report, ...target });
    }
  }
};

export const addThreads = async (seed: SeedState): Promise<void> => {
  for (const [kind, threads] of getEntries(THREADS)) {
    for (const thread of threads) {
      await addThread(seed, kind, thread);
    }
  }
};

export const addShipUpdates = async (seed: SeedState): Promise<void> => {
  for (const [key, when, text] of SHIP_UPDATES) {
    seed.setClock(seed.getPastInstant(when));
    await postShipUpdate(seed.context, toListingRef(seed.products[key]), {
      text,
    });
  }
};

import { startOf } from '@knotyard/contract/calendar';
import {
  addLaunch,
  scheduleLaunch,
} from '@knotyard/server/services/launches/schedule';
import { seededRandom, shuffled } from '../../seededRandom';
import {
  DAYS_UNTIL_LAUNCH,
  DEBUT_DAYS,
  VOTES_TODAY,
} from '../content/launches';
import type { ProductKey } from '../content/products';
import { toListingRef, getEntries, type SeedState } from '../seedContext';
import { addVotes } from './votes';

const RECENT_DAYS = 14;

type VoteCount = [product: ProductKey, votes: number];

const addBoard = async (
  seed: SeedState,
  daysAgo: number,
  voteCounts: VoteCount[],
): Promise<void> => {
  const day = seed.getPastDay(daysAgo);
  seed.setClock(startOf(day));
  for (const [key, votes] of voteCounts) {
    const { id } = await addLaunch(seed.context, seed.products[key], day);
    await addVotes(seed, { targetType: 'launch', targetId: id }, votes);
  }
};

/** Counts decrease with rank, and are lower on boards older than RECENT_DAYS. */
const generateVoteCounts = (
  keys: ProductKey[],
  daysAgo: number,
): VoteCount[] => {
  const randomSeed = `board ${daysAgo}`;
  const random = seededRandom(randomSeed);
  const maxVotes = (daysAgo > RECENT_DAYS ? 36 : 56) * (1 + random() / 2);
  return shuffled(keys, randomSeed).map((key, index) => [
    key,
    Math.round(maxVotes / (1 + (index + random()) * 0.7)),
  ]);
};

export const addBoards = async (seed: SeedState): Promise<void> => {
  const { context, products } = seed;
  const keys = getEntries(products).map(([key]) => key);

  const findDebutDay = (key: ProductKey): number | undefined =>
    DEBUT_DAYS.find(
      days => startOf(seed.getPastDay(days)) > products[key].createdAt,
    );
  for (const days of DEBUT_DAYS) {
    const board = keys.filter(key => findDebutDay(key) === days);
    await addBoard(seed, days, generateVoteCounts(board, days));
  }

  const recent = keys.filter(
    key => !(key in VOTES_TODAY || key in DAYS_UNTIL_LAUNCH),
  );
  for (let days = RECENT_DAYS; days > 0; days--) {
    const board = recent.filter((_, index) => index % RECENT_DAYS === days - 1);
    await addBoard(seed, days, generateVoteCounts(board, days));
  }

  await addBoard(seed, 0, getEntries(VOTES_TODAY));
  for (const [key, days] of getEntries(DAYS_UNTIL_LAUNCH)) {
    await scheduleLaunch(context, toListingRef(products[key]), {
      launchDate: seed.getPastDay(-days),
    });
  }
};

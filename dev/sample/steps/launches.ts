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
import { asOwner, entriesOf, type Scene } from '../stage';
import { addVotes } from './votes';

const RECENT_DAYS = 14;

type Tally = [product: ProductKey, votes: number];

const addBoard = async (
  scene: Scene,
  daysAgo: number,
  tallies: Tally[],
): Promise<void> => {
  const day = scene.daysAgo(daysAgo);
  scene.travelTo(startOf(day));
  for (const [key, votes] of tallies) {
    const { id } = await addLaunch(scene.context, scene.products[key], day);
    await addVotes(scene, { targetType: 'launch', targetId: id }, votes);
  }
};

/** Votes fall away down a board, and the community was smaller in the past. */
const inventTallies = (keys: ProductKey[], daysAgo: number): Tally[] => {
  const seed = `board ${daysAgo}`;
  const random = seededRandom(seed);
  const most = (daysAgo > RECENT_DAYS ? 36 : 56) * (1 + random() / 2);
  return shuffled(keys, seed).map((key, place) => [
    key,
    Math.round(most / (1 + (place + random()) * 0.7)),
  ]);
};

export const addBoards = async (scene: Scene): Promise<void> => {
  const { context, products } = scene;
  const keys = entriesOf(products).map(([key]) => key);

  const debutOf = (key: ProductKey): number | undefined =>
    DEBUT_DAYS.find(
      days => startOf(scene.daysAgo(days)) > products[key].createdAt,
    );
  for (const days of DEBUT_DAYS) {
    const board = keys.filter(key => debutOf(key) === days);
    await addBoard(scene, days, inventTallies(board, days));
  }

  const recent = keys.filter(
    key => !(key in VOTES_TODAY || key in DAYS_UNTIL_LAUNCH),
  );
  for (let days = RECENT_DAYS; days > 0; days--) {
    const board = recent.filter((_, index) => index % RECENT_DAYS === days - 1);
    await addBoard(scene, days, inventTallies(board, days));
  }

  await addBoard(scene, 0, entriesOf(VOTES_TODAY));
  for (const [key, days] of entriesOf(DAYS_UNTIL_LAUNCH)) {
    await scheduleLaunch(context, asOwner(products[key]), {
      launchDate: scene.daysAgo(-days),
    });
  }
};

import { createHash } from 'node:crypto';

/** Numbers from 0 up to 1, always the same ones for the same seed. */
export const seededRandom = (seed: string): (() => number) => {
  let draws = 0;
  return () =>
    createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() /
    2 ** 32;
};

export const shuffled = <Item>(items: Item[], seed: string): Item[] => {
  const random = seededRandom(seed);
  return items
    .map(item => ({ item, place: random() }))
    .sort((one, other) => one.place - other.place)
    .map(({ item }) => item);
};

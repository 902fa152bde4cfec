import { Refusal } from './refusal';

export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_JSON_DEPTH = 16;

const isDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(inner => isDeeperThan(levels - 1, inner)));

export const limitNesting = <Json>(json: Json): Json => {
  if (isDeeperThan(MAX_JSON_DEPTH, json)) {
    throw new Refusal('too_large', 'That request is nested too deeply.');
  }
  return json;
};

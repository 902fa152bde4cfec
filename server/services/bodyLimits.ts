import { Refusal } from './refusal';

export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_JSON_DEPTH = 16;

const exceedsDepth = (value: unknown, maxDepth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (maxDepth === 0 ||
    Object.values(value).some(child => exceedsDepth(child, maxDepth - 1)));

/** Returns `json`, or throws if it is nested deeper than `MAX_JSON_DEPTH`. */
export const enforceMaxDepth = <Json>(json: Json): Json => {
  if (exceedsDepth(json, MAX_JSON_DEPTH)) {
    throw new Refusal('too_large', 'That request is nested too deeply.');
  }
  return json;
};

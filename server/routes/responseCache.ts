import { LRUCache } from 'lru-cache';
import type { JsonBody } from './jsonBody';

const TTL_MS = 1_000;
const MAX_ENTRIES = 1_000;

/** Lets requests for one public URL share a query, even while it is running. */
export interface ResponseCache {
  get(key: string, loadBody: () => Promise<JsonBody>): Promise<JsonBody>;
  clear(): void;
}

export const createResponseCache = (): ResponseCache => {
  const bodies = new LRUCache<string, Promise<JsonBody>>({
    max: MAX_ENTRIES,
    ttl: TTL_MS,
  });
  return {
    get: (key, loadBody) => {
      let body = bodies.get(key);
      if (!body) {
        body = loadBody();
        bodies.set(key, body);
        body.catch(() => bodies.delete(key));
      }
      return body;
    },
    clear: () => bodies.clear(),
  };
};

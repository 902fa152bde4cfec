import { LRUCache } from 'lru-cache';
import {
  createMemoizedCompress,
  encodeJsonBody,
  type JsonBody,
} from './jsonBody';

const TTL_MS = 1_000;
const MAX_ENTRIES = 1_000;

/** Lets requests for one public URL share a query, even while it is running. */
export interface ResponseCache {
  get(key: string, loadJson: () => Promise<string>): Promise<JsonBody>;
  /** Encodes a public body that was loaded without the cache. */
  encode(json: string): JsonBody;
  clear(): void;
}

export const createResponseCache = (): ResponseCache => {
  const bodies = new LRUCache<string, Promise<JsonBody>>({
    max: MAX_ENTRIES,
    ttl: TTL_MS,
  });
  const compress = createMemoizedCompress();
  const encode = (json: string): JsonBody => encodeJsonBody(json, compress);
  return {
    get: (key, loadJson) => {
      let body = bodies.get(key);
      if (!body) {
        body = loadJson().then(encode);
        bodies.set(key, body);
        body.catch(() => bodies.delete(key));
      }
      return body;
    },
    encode,
    clear: () => bodies.clear(),
  };
};

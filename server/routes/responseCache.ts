import { LRUCache } from 'lru-cache';
import { encodeJsonBody, type JsonBody } from './jsonBody';

const TTL_MS = 1_000;
const MAX_FRESH_ENTRIES = 1_000;
const MAX_ENCODED_ENTRIES = 10_000;
const MAX_ENCODED_BYTES = 32 * 2 ** 20;

type LoadBody = (
  key: string,
  loadJson: () => Promise<string>,
) => Promise<JsonBody>;

export interface ResponseCache {
  /** Lets requests for one public URL share a query, even while it is running. */
  get: LoadBody;
  /** Always runs the query, but encodes its result only if that has changed. */
  revalidate: LoadBody;
  clear(): void;
}

// A small Buffer retains the whole pooled allocation that it is part of.
const estimateBytes = ({ json, gzip }: JsonBody, key: string): number =>
  2 * (key.length + json.length) + (gzip?.buffer.byteLength ?? 0);

export const createResponseCache = (): ResponseCache => {
  const freshBodies = new LRUCache<string, Promise<JsonBody>>({
    max: MAX_FRESH_ENTRIES,
    ttl: TTL_MS,
  });
  const encodedBodies = new LRUCache<string, JsonBody>({
    max: MAX_ENCODED_ENTRIES,
    maxSize: MAX_ENCODED_BYTES,
    sizeCalculation: estimateBytes,
  });

  const revalidate: LoadBody = async (key, loadJson) => {
    const json = await loadJson();
    let body = encodedBodies.get(key);
    if (body?.json !== json) {
      body = encodeJsonBody(json);
      encodedBodies.set(key, body);
    }
    return body;
  };

  return {
    get: (key, loadJson) => {
      let body = freshBodies.get(key);
      if (!body) {
        body = revalidate(key, loadJson);
        freshBodies.set(key, body);
        body.catch(() => freshBodies.delete(key));
      }
      return body;
    },
    revalidate,
    clear: () => {
      // `clear` resets every slot, even of an empty cache.
      if (freshBodies.size > 0) {
        freshBodies.clear();
      }
    },
  };
};

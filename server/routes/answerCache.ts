import { LRUCache } from 'lru-cache';

const KEEP_MS = 1_000;
const MOST_ANSWERS = 2_000;

/** Lets a crowd that asks for one public answer share one query. */
export interface AnswerCache {
  get(key: string, load: () => Promise<string>): Promise<string>;
  clear(): void;
}

export const createAnswerCache = (): AnswerCache => {
  const answers = new LRUCache<string, Promise<string>>({
    max: MOST_ANSWERS,
    ttl: KEEP_MS,
  });
  return {
    get: (key, load) => {
      let answer = answers.get(key);
      if (!answer) {
        answer = load();
        answers.set(key, answer);
        answer.catch(() => answers.delete(key));
      }
      return answer;
    },
    clear: () => answers.clear(),
  };
};

import { engineering } from './articles/engineering';
import { growth } from './articles/growth';
import { lessons } from './articles/lessons';
import type { PersonKey } from './people';
import type { RelativeTime } from './types';

export interface SampleArticle {
  by: PersonKey;
  when: RelativeTime;
  title: string;
  /** Markdown. Here and in threads, `{mrr:key}` is that product's MRR. */
  body: string;
}

export const ARTICLES: SampleArticle[] = [
  ...engineering,
  ...growth,
  ...lessons,
];

import type { Thread } from '@knotyard/contract/api/threads';
import { type Fields, jsonObject } from '../json';
import { personFields } from '../presenters';

// What articles, threads and posts have in common. Each takes table aliases.

const OPENING_LENGTH = 200;

export const openingOf = (text: string): string => `
  left(${text}, ${OPENING_LENGTH}) ||
    case when substr(${text}, ${OPENING_LENGTH + 1}, 1) = '' then '' else '…' end`;

export const bylineFields = (
  author: string,
): Fields<Pick<Thread, 'authorId' | 'author'>> => ({
  authorId: `${author}.id::text`,
  author: jsonObject(personFields(author)),
});

export const writingInView = (writing: string, author: string): string =>
  `${writing}.hidden_by is null and ${author}.suspended_at is null`;

/** A record as its owner sees it: listed even while it is out of view. */
export type Owned<Shape> = Shape & { hidden: boolean };

import { found, Refusal } from '../refusal';

/** An article, thread or post, and the user who is acting on it. */
export interface WritingRef {
  id: string;
  userId: string;
}

export const requireAuthor = <Writing extends { authorId: string }>(
  row: Writing | null,
  userId: string,
  what: string,
): Writing => {
  const writing = found(row, what);
  if (writing.authorId !== userId) {
    throw new Refusal('forbidden', `Only this ${what}’s author can do that.`);
  }
  return writing;
};

import { initial } from './0001-initial';

/** Run in this order. A migration that has been released is never edited. */
export const migrations: Record<string, string> = { '0001-initial': initial };

import type { ProductKey } from './products';

/** Today's board, and the votes of each launch on it. */
export const VOTES_TODAY: Partial<Record<ProductKey, number>> = {
  postloom: 127,
  quillbase: 104,
  tidepool: 92,
  inktrace: 71,
  formhaven: 58,
  inkroute: 44,
  shelfie: 39,
  trailmoth: 31,
  palettine: 26,
  hivetally: 19,
  kinfolio: 15,
  spritefold: 11,
  ferryboard: 7,
  scalewise: 4,
};

/** Scheduled launches. Every other product launched in the last two weeks. */
export const DAYS_UNTIL_LAUNCH: Partial<Record<ProductKey, number>> = {
  lintel: 2,
  certcanary: 12,
};

/** Days ago. A product made its debut on the first of these after its listing. */
export const DEBUT_DAYS = [670, 600, 540, 450, 365, 270, 180, 90, 45];

import { isolateText } from '@knotyard/contract/bidi';

/** Joins the truthy `details` with a middle dot: "Question · 3 replies". */
export const joinDetails = (
  details: (string | false | null | undefined)[],
): string =>
  details.flatMap(detail => (detail ? isolateText(detail) : [])).join(' · ');

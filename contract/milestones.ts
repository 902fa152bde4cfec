/** The sizes of MRR, in dollars, that are milestones and ranking filters. */
export const MILESTONE_THRESHOLDS = [1_000, 10_000, 100_000] as const;

export const MILESTONE_CENTS = MILESTONE_THRESHOLDS.map(
  dollars => dollars * 100,
);

/** What each cause earns. An article or an update earns once a day. */
export const KNOTS_FOR = {
  launch: 10,
  milestone: 25,
  article: 5,
  ship_event: 2,
  vote: 1,
} as const;

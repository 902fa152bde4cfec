import { MIN_QUERY_LENGTH } from '@knotyard/contract/api/search';

/** Opens any statement that uses `bestMatches`. */
export const WITH_ASKED = `with asked as materialized (
  select name, search_query(name) as terms from search_fold($q) name)`;

const NAME = '(select name from asked)';
const IS_LONG_ENOUGH = `length(${NAME}) >= ${MIN_QUERY_LENGTH}`;
const HAS_ALIAS = `alias = ltrim(${NAME}, '@')`;
const HAS_PREFIX = `name > ${NAME} and name < ${NAME} || U&'\\+10FFFF'`;

/** The ways to match, best first. An entry counts for the first that fits. */
const TIERS = [
  { condition: `name = ${NAME}`, isIndexedInOrder: true },
  { condition: HAS_ALIAS, isIndexedInOrder: true },
  { condition: `${IS_LONG_ENOUGH} and ${HAS_PREFIX}` },
  { condition: `${IS_LONG_ENOUGH} and terms @@ (select terms from asked)` },
];

const ABOVE_ALL = Number.MAX_SAFE_INTEGER;

// What is common turns up among the top entries, and what doesn't is rare
// enough to fetch whole. Either way the result is exact.
const TOP_ENTRIES_PER_MATCH = 80;

interface Cursor {
  tier: string;
  standing: string;
}

/**
 * Rows of (id, tier, standing), both falling. PostgreSQL runs the branches of
 * a `union all` in turn, and no more of them than the limit needs.
 */
export const bestMatches = (
  table: string,
  limit: number,
  after: Cursor = { tier: 'null', standing: 'null' },
): string => {
  const branches = TIERS.flatMap(({ condition, isIndexedInOrder }, index) => {
    const tier = TIERS.length - index;
    const isInTier = [
      `(${tier} > ${after.tier}) is not true`,
      condition,
      ...TIERS.slice(0, index).map(
        better => `(${better.condition}) is not true`,
      ),
    ].join(' and ');
    const remaining = `search_${table} where standing <
      case when ${tier} = ${after.tier} then ${after.standing} else ${ABOVE_ALL} end`;
    const best = (source: string): string => `(
      select id, ${tier} as tier, standing from ${source}
      order by standing desc limit ${limit})`;

    if (isIndexedInOrder) {
      return best(`${remaining} and ${isInTier}`);
    }
    const top = limit * TOP_ENTRIES_PER_MATCH;
    const inOrder = `from ${remaining} order by standing desc`;
    return [
      best(`(select * ${inOrder} limit ${top}) top where ${isInTier}`),
      // `offset 0` keeps the planner from walking the whole table in order.
      best(`(select id, standing from search_${table} where ${isInTier} offset 0) rest
        where standing < (select standing ${inOrder} offset ${top - 1} limit 1)`),
    ];
  });
  return `${branches.join(' union all ')} limit ${limit}`;
};

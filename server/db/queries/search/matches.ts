import { MIN_QUERY_LENGTH } from '@knotyard/contract/api/search';

/** One row, which must be in scope of `bestMatches`. `offset 0` computes it once. */
export const QUERY = `(
  select name, terms, keys from search_fold($q) name, search_query(name) offset 0
) query`;

const NAME = 'query.name';
const IS_LONG_ENOUGH = `length(${NAME}) >= ${MIN_QUERY_LENGTH}`;
const HAS_ALIAS = `alias = ltrim(${NAME}, '@')`;
const HAS_PREFIX = `name > ${NAME} and name < ${NAME} || U&'\\+10FFFF'`;

/** The ways to match, best first. An entry counts for the first that fits. */
const TIERS = [
  { condition: `name = ${NAME}`, isIndexedInOrder: true },
  { condition: HAS_ALIAS, isIndexedInOrder: true },
  { condition: `${IS_LONG_ENOUGH} and ${HAS_PREFIX}` },
  {
    condition: `${IS_LONG_ENOUGH} and terms @@ query.terms`,
    indexCondition: `${IS_LONG_ENOUGH} and search_keys(terms) @@ query.keys`,
  },
];

const ABOVE_ALL = Number.MAX_SAFE_INTEGER;

// A common query finds its matches among the top entries; any other has few
// enough to fetch and sort. The result is exact either way, and the best cutoff
// grows with the square root of the table's word count.
const TOP_ENTRIES_PER_MATCH = {
  threads: 160,
  products: 120,
  users: 40,
  tools: 10,
};

export type SearchTable = keyof typeof TOP_ENTRIES_PER_MATCH;

interface Cursor {
  tier: string;
  standing: string;
}

/**
 * Rows of (id, tier, standing), both falling. PostgreSQL runs the branches of
 * a `union all` in turn, and no more of them than the limit needs.
 */
export const bestMatches = (
  table: SearchTable,
  limit: number,
  after: Cursor = { tier: 'null', standing: 'null' },
): string => {
  const branches = TIERS.flatMap((definition, index) => {
    const { condition, indexCondition = condition } = definition;
    const tier = TIERS.length - index;
    const isEligible = [
      `(${tier} > ${after.tier}) is not true`,
      ...TIERS.slice(0, index).map(
        better => `(${better.condition}) is not true`,
      ),
    ].join(' and ');
    const remaining = `search_${table} where standing <
      case when ${tier} = ${after.tier} then ${after.standing} else ${ABOVE_ALL} end`;
    const best = (source: string): string => `(
      select id, ${tier} as tier, standing from ${source}
      order by standing desc limit ${limit})`;

    if (definition.isIndexedInOrder) {
      return best(`${remaining} and ${condition} and ${isEligible}`);
    }
    const top = limit * TOP_ENTRIES_PER_MATCH[table];
    const inOrder = `from ${remaining} order by standing desc`;
    return [
      best(
        `(select * ${inOrder} limit ${top}) top where ${condition} and ${isEligible}`,
      ),
      // `offset 0` keeps the planner from walking the whole table in order.
      best(`(select id, standing from search_${table}
          where ${indexCondition} and ${isEligible} offset 0) rest
        where standing < (select standing ${inOrder} offset ${top - 1} limit 1)`),
    ];
  });
  return `${branches.join(' union all ')} limit ${limit}`;
};

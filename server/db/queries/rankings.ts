import type {
  RankingEntry,
  RankingMetric,
} from '@knotyard/contract/api/rankings';
import type { Page } from '@knotyard/contract/fields';
import { MILESTONE_CENTS } from '@knotyard/contract/milestones';
import { jsonObject } from './json';
import { type KeyType, type PageQuery, pageQuery, POSITION } from './page';
import { costedProductFields } from './presenters';

type RankingQuery = PageQuery<{ minMrr: number }, Page<RankingEntry>>;

/** Gives the quickest query for a least MRR. */
type Ranking = (minMrr: number) => RankingQuery;

const rankingBy = (figure: string, type: KeyType): Ranking => {
  // Each floor has a partial index, which only a constant in the text can match.
  const above = (floor: number): RankingQuery =>
    pageQuery({
      item: jsonObject<RankingEntry>({
        rank: POSITION,
        product: jsonObject(costedProductFields('product')),
      }),
      from: 'products product',
      where: `product.hidden_by is null and ${figure} is not null
        and product.verified_mrr >= ${floor} and product.verified_mrr >= $minMrr`,
      // Of two that are level, the one listed first ranks higher.
      key: { [figure]: type, '-product.id': 'bigint' },
      direction: 'desc',
    });

  const whole = above(0);
  const filtered = MILESTONE_CENTS.map(floor => ({
    floor,
    query: above(floor),
  }));
  return minMrr =>
    filtered.findLast(({ floor }) => floor <= minMrr)?.query ?? whole;
};

export const rankings: Record<RankingMetric, Ranking> = {
  mrr: rankingBy('product.verified_mrr', 'bigint'),
  growth: rankingBy('product.mrr_growth_pct', 'float8'),
  efficiency: rankingBy('product.efficiency', 'float8'),
};

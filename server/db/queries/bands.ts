import {
  type AgainstBand,
  type BandComparison,
  MIN_SAMPLE,
  mrrBand,
} from '@knotyard/contract/api/tools';
import { MILESTONE_CENTS } from '@knotyard/contract/milestones';
import { statement } from '../statement';
import { jsonObject } from './json';

/** Each milestone threshold is the inclusive lower bound of a band. */
export const bandOf = (mrr: string): string =>
  `('{${mrrBand.options}}'::text[])[1 + width_bucket(${mrr}, '{${MILESTONE_CENTS}}'::bigint[])]`;

/** An aggregate, null when too few products stand behind it. */
export const medianOf = (value: string): string =>
  `case when count(${value}) >= ${MIN_SAMPLE}
    then percentile_cont(0.5) within group (order by ${value}) end`;

const measureNames = ['growth', 'efficiency'] as const;
type Measure = (typeof measureNames)[number];

const COLUMNS: Record<Measure, string> = {
  growth: 'mrr_growth_pct',
  efficiency: 'efficiency',
};

export const clearBandFigures = statement<object>('delete from band_figures');

export const storeBandFigures = statement<object>(`
  insert into band_figures (band, measure, product_count, median)
  select ${bandOf('verified_mrr')}, measure, count(value), ${medianOf('value')}
  from products, lateral (
    values ${measureNames.map(name => `('${name}', ${COLUMNS[name]})`)}
  ) measures (measure, value)
  where verified_mrr is not null and hidden_by is null
  group by 1, 2`);

const againstBand = (product: string, measure: Measure): string => `(
  select ${jsonObject<AgainstBand>({
    own: `${product}.${COLUMNS[measure]}`,
    median: 'max(median)',
    productCount: 'coalesce(max(product_count), 0)',
  })}
  from band_figures
  where band = ${bandOf(`${product}.verified_mrr`)} and measure = '${measure}')`;

/** A product's `BandComparison`, or null while its revenue is unverified. */
export const bandComparisonOf = (product: string): string =>
  `case when ${product}.verified_mrr is not null then ${jsonObject<BandComparison>(
    {
      band: bandOf(`${product}.verified_mrr`),
      growth: againstBand(product, 'growth'),
      efficiency: againstBand(product, 'efficiency'),
    },
  )} end`;

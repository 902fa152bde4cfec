import type { Person } from '@knotyard/contract/api/people';
import type {
  CostedProduct,
  ProductSummary,
} from '@knotyard/contract/api/products';
import type { VoteTally } from '@knotyard/contract/api/votes';
import { PUBLIC_URL } from '../statement';
import type { Fields } from './json';

// The fields of records that many answers hold. Each takes a table's alias.

const pictureUrl = (column: string): string =>
  `${PUBLIC_URL} || '/pictures/' || ${column} || '.webp'`;

export const personFields = (user: string): Fields<Person> => ({
  id: `${user}.id::text`,
  handle: `${user}.handle`,
  displayName: `${user}.display_name`,
  avatarUrl: `case when ${user}.suspended_at is null
    then ${pictureUrl(`${user}.avatar_id`)} end`,
});

export const roleOf = (user: string): string => `
  case
    when not exists (
      select from investors
      where user_id = ${user}.id and approved_at is not null
    ) then 'founder'
    when exists (select from products where owner_id = ${user}.id) then 'both'
    else 'investor'
  end`;

export const productFields = (product: string): Fields<ProductSummary> => ({
  id: `${product}.id::text`,
  ownerId: `${product}.owner_id::text`,
  name: `${product}.name`,
  tagline: `${product}.tagline`,
  logoUrl: pictureUrl(`${product}.logo_id`),
  revenueVerified: `${product}.verified_mrr is not null`,
  verifiedMrr: `${product}.verified_mrr`,
  mrrGrowthPct: `${product}.mrr_growth_pct`,
});

export const costedProductFields = (
  product: string,
): Fields<CostedProduct> => ({
  ...productFields(product),
  cloudCostMonthly: `${product}.cloud_cost`,
  cloudCostSelfReported: `${product}.cloud_cost is distinct from ${product}.reported_cloud_cost`,
  efficiency: `${product}.efficiency`,
});

export const tallyFields = (target: string): Fields<VoteTally> => ({
  upvotes: `${target}.upvotes`,
  voteVersion: `${target}.vote_version`,
});

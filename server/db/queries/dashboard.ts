import type {
  Dashboard,
  Listing,
  Watcher,
} from '@knotyard/contract/api/listings';
import { checklistItem } from '@knotyard/contract/api/products';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { type JsonText, statement } from '../statement';
import { bandComparisonOf } from './bands';
import { cutOffFrom } from './blocks';
import { type Fields, isoInstant, jsonArray, jsonObject } from './json';
import { launchFields } from './launches';
import { pageQuery } from './page';
import { costedProductFields, personFields } from './presenters';
import { stackPriceChangesOf } from './tools';
import { investorViewsOf, viewTrendOf } from './views';

const LATEST_WATCHERS = 5;

interface OwnListing {
  productId: string;
  userId: string;
}

const listingFields: Fields<Listing> = {
  ...costedProductFields('product'),
  websiteUrl: 'product.website_url',
  pricing: 'product.pricing',
  completeness: 'product.completeness',
  createdAt: isoInstant('product.created_at'),
  hidden: 'product.hidden_by is not null',
  views7Days: viewTrendOf('product', 7),
};

export const listingPages = pageQuery<
  { userId: string },
  AnswerOf<'listMyListings'>
>({
  item: jsonObject(listingFields),
  from: 'products product',
  where: 'product.owner_id = $userId',
  key: { 'product.id': 'bigint' },
  direction: 'desc',
});

const watcherJson = jsonObject<Watcher>({
  id: 'investor.id::text',
  userId: 'investor.user_id::text',
  name: 'investor.name',
  avatarUrl: personFields('account').avatarUrl,
  type: 'investor.type',
  checkMinCents: 'investor.check_min_cents',
  checkMaxCents: 'investor.check_max_cents',
  since: isoInstant('watch.since'),
});

const WATCHES = `watches watch
  join investors investor on investor.id = watch.investor_id
  join users account on account.id = investor.user_id`;

// Read once, so that counting watchers joins no investor or account to each.
const HIDDEN_INVESTOR_IDS = `(
  select id from investors where user_id = any (array(
    select id from users where suspended_at is not null
    union all ${cutOffFrom('$userId')})))`;

const IS_VISIBLE_WATCH = `watch.product_id = $productId and watch.since is not null
  and watch.investor_id not in ${HIDDEN_INVESTOR_IDS}`;

export const watcherPages = pageQuery<OwnListing, AnswerOf<'listWatchers'>>({
  item: watcherJson,
  from: WATCHES,
  where: IS_VISIBLE_WATCH,
  key: { 'watch.since': 'timestamptz', 'watch.investor_id': 'bigint' },
  direction: 'desc',
});

/** A dashboard without its statistics. */
export type EditableListing = Listing &
  Pick<Dashboard, 'launches' | 'missingItems' | 'stackSize'>;

const editableListingFields: Fields<EditableListing> = {
  ...listingFields,
  launches: jsonArray(
    jsonObject(launchFields('launch')),
    `from launches launch where launch.product_id = product.id
      order by launch.launch_date desc`,
  ),
  missingItems: jsonArray(
    'item',
    `from unnest('{${checklistItem.options}}'::text[]) item
      where item <> all(product.completed_items)`,
  ),
  stackSize: `(select count(*) from tool_usages
      where product_id = product.id and until is null)`,
};

const FROM_OWN_PRODUCT = `from products product
  where product.id = $productId and product.owner_id = $userId`;

export const ownEditableListing = statement<
  OwnListing,
  JsonText<EditableListing>
>(`select ${jsonObject(editableListingFields)} ${FROM_OWN_PRODUCT}`);

export const ownDashboard = statement<OwnListing, JsonText<Dashboard>>(`
  select ${jsonObject<Dashboard>({
    ...editableListingFields,
    views30Days: viewTrendOf('product', 30),
    investorViews7Days: investorViewsOf('product', 7),
    watcherCount: `(select count(*) from watches watch where ${IS_VISIBLE_WATCH})`,
    watchers: jsonArray(
      watcherJson,
      `from ${WATCHES} where ${IS_VISIBLE_WATCH}
      order by watch.since desc, watch.investor_id desc limit ${LATEST_WATCHERS}`,
    ),
    bandComparison: bandComparisonOf('product'),
    stackPriceChanges: stackPriceChangesOf('product'),
  })}
  ${FROM_OWN_PRODUCT}`);

import type { BoardEntry, BoardSort } from '@knotyard/contract/api/launches';
import type { Launch } from '@knotyard/contract/api/products';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { statement, TODAY } from '../statement';
import { type Fields, jsonObject } from './json';
import { type KeyType, type PageQuery, pageQuery, POSITION } from './page';
import { productFields, tallyFields } from './presenters';

// Few products are hidden, so this is cheaper than joining each launch's own.
const onBoard = (launch: string): string =>
  `${launch}.product_id not in (select id from products where hidden_by is not null)`;

const placeNow = (launch: string): string => `(
  select count(*) + 1 from launches ahead
  where ahead.launch_date = ${launch}.launch_date
    and (ahead.standing, ahead.id) < (${launch}.standing, ${launch}.id)
    and ${onBoard('ahead')})`;

export const launchFields = (
  launch: string,
  place = placeNow(launch),
): Fields<Launch> => ({
  id: `${launch}.id::text`,
  productId: `${launch}.product_id::text`,
  launchDate: `${launch}.launch_date`,
  status: `case
    when ${launch}.launch_date > ${TODAY} then 'scheduled'
    when ${launch}.launch_date = ${TODAY} then 'live'
    else 'ended' end`,
  rank: `case when ${launch}.launch_date <= ${TODAY}
    then coalesce(${launch}.final_rank, ${place}) end`,
  ...tallyFields(launch),
});

type BoardQuery = PageQuery<{ date: string }, AnswerOf<'listLaunches'>>;

const ON_THE_DAY = `launch.launch_date = $date::date and $date::date <= ${TODAY}`;

const board = (key: Record<string, KeyType>, place?: string): BoardQuery =>
  pageQuery({
    item: jsonObject<BoardEntry>({
      ...launchFields('launch', place),
      mrrAtLaunch:
        'case when product.verified_mrr is not null then launch.mrr_at_launch end',
      product: jsonObject(productFields('product')),
    }),
    from: 'launches launch join products product on product.id = launch.product_id',
    where: `${ON_THE_DAY} and product.hidden_by is null`,
    key: { ...key, 'launch.standing': 'bigint', 'launch.id': 'bigint' },
    direction: 'asc',
    beside: {
      date: '$date::date',
      total: `(select count(*) from launches launch
        where ${ON_THE_DAY} and ${onBoard('launch')})`,
    },
  });

export const boardPages: Record<BoardSort, BoardQuery> = {
  rank: board({}, POSITION),
  mrr: board({ 'coalesce(-launch.current_mrr, 1)': 'bigint' }),
};

export const lockBoards = statement<object, object>(
  "select pg_advisory_xact_lock(hashtext('close boards'))",
);

// A launch added to a day that has closed goes below those already ranked.
export const freezeEndedRanks = statement<object>(`
  update launches set final_rank = ranked.rank
  from (
    select id,
      row_number() over (
        partition by launch_date order by ${onBoard('launch')} desc, standing, id
      ) + greatest(0, (
        select max(standing) from launches where launch_date = launch.launch_date
      )) as rank
    from launches launch
    where final_rank is null and launch_date < ${TODAY}
  ) ranked
  where launches.id = ranked.id`);

export interface DueLaunch {
  id: string;
  productId: string;
  productName: string;
  ownerId: string;
}

export const claimDueLaunch = statement<object, DueLaunch>(`
  update launches set announced = true
  from products product
  where product.id = launches.product_id and launches.id = (
    select id from launches launch
    where not announced and launch_date <= ${TODAY} and ${onBoard('launch')}
    order by launch_date limit 1
    for no key update
  )
  returning launches.id, product.id as "productId",
    product.name as "productName", product.owner_id as "ownerId"`);

import type {
  Founder,
  FounderSummary,
  KnotsLeader,
} from '@knotyard/contract/api/founders';
import type { ProductSummary } from '@knotyard/contract/api/products';
import type { Page } from '@knotyard/contract/fields';
import { type JsonText, statement } from '../../statement';
import { selectInvestorOfUser } from '../investors';
import { type Fields, isoInstant, jsonObject } from '../json';
import { pageQuery, POSITION } from '../page';
import { personFields, productFields, roleOf } from '../presenters';
import { founderArticlePages } from './articles';
import { founderThreadPages } from './threads';

export const founderFields = (user: string): Fields<FounderSummary> => ({
  ...personFields(user),
  knots: `${user}.knots`,
  productCount: `(select count(*) from products
    where owner_id = ${user}.id and hidden_by is null)`,
});

export const founderProductPages = pageQuery<
  { id: string },
  Page<ProductSummary>
>({
  item: jsonObject(productFields('product')),
  from: 'products product join users owner on owner.id = product.owner_id',
  where:
    'owner.id = $id and owner.suspended_at is null and product.hidden_by is null',
  key: { 'product.id': 'bigint' },
  direction: 'desc',
});

export const wholeFounder = statement<{ id: string }, JsonText<Founder>>(`
  select ${jsonObject<Founder>({
    ...founderFields('founder'),
    role: roleOf('founder'),
    createdAt: isoInstant('founder.created_at'),
    investor: selectInvestorOfUser('founder'),
    products: founderProductPages.nested,
    articles: founderArticlePages.nested,
    threads: founderThreadPages.nested,
  })}
  from users founder
  where founder.id = $id and founder.suspended_at is null`);

export const knotsLeaderPages = pageQuery<object, Page<KnotsLeader>>({
  item: jsonObject<KnotsLeader>({
    rank: POSITION,
    founder: jsonObject(founderFields('founder')),
  }),
  from: 'users founder',
  where: 'founder.knots > 0 and founder.suspended_at is null',
  key: { '-founder.knots': 'bigint', 'founder.id': 'bigint' },
  direction: 'asc',
});

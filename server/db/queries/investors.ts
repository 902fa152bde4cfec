import type { Investor } from '@knotyard/contract/api/directory';
import type { Person } from '@knotyard/contract/api/people';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import type { Page } from '@knotyard/contract/fields';
import { statement } from '../statement';
import { type Fields, jsonObject } from './json';
import { pageQuery } from './page';
import { personFields } from './presenters';

type Terms = Pick<
  Investor,
  'id' | 'name' | 'type' | 'checkMinCents' | 'checkMaxCents'
>;

const TERMS: Fields<Terms> = {
  id: 'investor.id::text',
  name: 'investor.name',
  type: 'investor.type',
  checkMinCents: 'investor.check_min_cents',
  checkMaxCents: 'investor.check_max_cents',
};

const PORTFOLIO = `
  select product.id::text, product.name
  from holdings join products product on product.id = holdings.product_id
  where holdings.investor_id = investor.id and product.hidden_by is null
  order by lower(product.name), product.id`;

const buildInvestorJson = (userAlias: string): string => `(
  select ${jsonObject<Investor>({
    ...TERMS,
    userId: 'investor.user_id::text',
    avatarUrl: personFields(userAlias).avatarUrl,
    portfolio: "coalesce(json_agg(product.id), '[]')",
    portfolioProducts: "coalesce(json_agg(product), '[]')",
  })}
  from (${PORTFOLIO}) product)`;

/** A subquery for the user's approved directory entry; NULL if there is none. */
export const selectInvestorOfUser = (userAlias: string): string => `(
  select ${buildInvestorJson(userAlias)} from investors investor
  where investor.user_id = ${userAlias}.id and investor.approved_at is not null)`;

export const investorPages = pageQuery<
  ValidInputOf<'listInvestors'>,
  AnswerOf<'listInvestors'>
>({
  item: buildInvestorJson('account'),
  from: 'investors investor left join users account on account.id = investor.user_id',
  where: `investor.approved_at is not null and account.suspended_at is null
    and (investor.type = $type::text) is not false
    and (investor.check_max_cents >= $checkFromCents::bigint) is not false
    and (investor.check_min_cents <= $checkToCents::bigint) is not false`,
  // A whole name could make a cursor too long.
  key: { 'left(lower(investor.name), 40)': 'text', 'investor.id': 'bigint' },
  direction: 'asc',
});

export interface Application extends Terms {
  evidence: string;
  applicant: Person;
  email: string | null;
  /** Approving it hands the applicant the directory's entry of this name. */
  claimsListed: boolean;
}

const listedAs = (name: string): string =>
  `select id from investors where lower(name) = lower(${name}) and approved_at is not null`;

export const applicationPages = pageQuery<object, Page<Application>>({
  item: jsonObject<Application>({
    ...TERMS,
    evidence: 'investor.evidence',
    applicant: jsonObject(personFields('account')),
    email: 'account.email',
    claimsListed: `exists (${listedAs('investor.name')})`,
  }),
  from: 'investors investor join users account on account.id = investor.user_id',
  where: 'investor.approved_at is null and account.suspended_at is null',
  key: { 'investor.id': 'bigint' },
  direction: 'asc',
});

export const listedInvestorNamed = statement<{ name: string }, { id: string }>(
  listedAs('$name'),
);

export const replaceHoldings = statement<{
  investorId: string;
  productIds: string[];
}>(`
  with sold as (
    delete from holdings
    where investor_id = $investorId and product_id <> all($productIds::bigint[])
  )
  insert into holdings (investor_id, product_id)
  select $investorId, unnest($productIds::bigint[])
  on conflict do nothing`);

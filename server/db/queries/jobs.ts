import { type Job, JOB_LIFETIME_DAYS } from '@knotyard/contract/api/directory';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { type JsonText, NOW, statement } from '../statement';
import { type Fields, isoInstant, jsonArray, jsonObject } from './json';
import { pageQuery } from './page';
import { productFields } from './presenters';

// In hours, since a day's length follows the database's time zone.
const LIFETIME = `interval '${JOB_LIFETIME_DAYS * 24} hours'`;
const IS_OPEN = `job.posted_at > ${NOW} - ${LIFETIME}`;

const WITH_COMPANY =
  'jobs job join products product on product.id = job.product_id';

export type JobPay = Pick<
  Job,
  'payMinCents' | 'payMaxCents' | 'currency' | 'currencyDigits' | 'period'
>;

export const PAY_FIELDS: Fields<JobPay> = {
  payMinCents: 'job.pay_min_cents',
  payMaxCents: 'job.pay_max_cents',
  currency: 'job.currency',
  currencyDigits: 'job.currency_digits',
  period: 'job.period',
};

const JOB_FIELDS: Fields<Job> = {
  id: 'job.id::text',
  companyProductId: 'job.product_id::text',
  company: jsonObject(productFields('product')),
  title: 'job.title',
  ...PAY_FIELDS,
  location: 'job.location',
  remote: 'job.remote',
  applyUrl: 'job.apply_url',
  postedAt: isoInstant('job.posted_at'),
};

export const jobPages = pageQuery<
  ValidInputOf<'listJobs'>,
  AnswerOf<'listJobs'>
>({
  item: jsonObject(JOB_FIELDS),
  from: WITH_COMPANY,
  where: `${IS_OPEN} and job.hidden_by is null and product.hidden_by is null
    and (job.remote or not $remote::boolean)
    and (product.verified_mrr is not null or not $verified::boolean)`,
  key: { 'job.posted_at': 'timestamptz', 'job.id': 'bigint' },
  direction: 'desc',
});

export interface OwnJob extends Job {
  lapsesAt: string;
  state: 'open' | 'lapsed' | 'hidden';
}

export const ownJobs = statement<{ userId: string }, JsonText<OwnJob[]>>(
  `select ${jsonArray(
    jsonObject<OwnJob>({
      ...JOB_FIELDS,
      lapsesAt: isoInstant(`(job.posted_at + ${LIFETIME})`),
      state: `case
        when coalesce(job.hidden_by, product.hidden_by) is not null then 'hidden'
        when ${IS_OPEN} then 'open'
        else 'lapsed' end`,
    }),
    `from ${WITH_COMPANY} where product.owner_id = $userId
    order by job.posted_at desc, job.id desc`,
  )}`,
);

interface KnownJob {
  id: string;
  productId: string;
  isOpen: boolean;
}

export const knownJob = statement<
  { title: string; applyUrl: string },
  KnownJob
>(`
  select id, product_id as "productId", ${IS_OPEN} as "isOpen" from jobs job
  where lower(title) = lower($title) and md5(apply_url) = md5($applyUrl::text)`);

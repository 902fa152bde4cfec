import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { cents, count, flag, id, instant, paged, pageOf } from '../fields';
import { productSummary } from './products';

export const investorType = z.enum(['fund', 'angel'], 'Choose fund or angel.');
export type InvestorType = z.infer<typeof investorType>;

export const investor = z
  .object({
    id,
    userId: id.nullable(),
    name: z.string(),
    avatarUrl: z.url().nullable(),
    type: investorType,
    checkMinCents: cents,
    checkMaxCents: cents,
    portfolio: z.array(id),
    portfolioProducts: z.array(productSummary.pick({ id: true, name: true })),
  })
  .meta({ id: 'Investor' });
export type Investor = z.infer<typeof investor>;

export const JOB_LIFETIME_DAYS = 60;

export const payPeriod = z.enum(
  ['year', 'month', 'hour'],
  'Choose year, month or hour.',
);
export type PayPeriod = z.infer<typeof payPeriod>;

export const job = z
  .object({
    id,
    companyProductId: id,
    company: productSummary,
    title: z.string(),
    payMinCents: cents,
    payMaxCents: cents,
    currency: z.string().describe('An ISO 4217 code'),
    currencyDigits: count.describe('Its decimal places: 0 for JPY, 3 for KWD'),
    period: payPeriod,
    location: z.string(),
    remote: z.boolean(),
    applyUrl: z.url(),
    postedAt: instant,
  })
  .meta({ id: 'Job' });
export type Job = z.infer<typeof job>;

const checkSize = z.coerce.number<number>().pipe(cents).optional();

export const directoryEndpoints = {
  listInvestors: {
    method: 'GET',
    path: '/investors',
    access: 'public',
    summary: 'Approved investors, by name',
    input: paged.extend({
      type: investorType.optional(),
      checkFromCents: checkSize.describe('Writes checks at least this large'),
      checkToCents: checkSize.describe('Writes checks at most this large'),
    }),
    answer: pageOf(investor),
  },
  listJobs: {
    method: 'GET',
    path: '/jobs',
    access: 'public',
    summary: 'Open jobs, newest first',
    input: paged.extend({
      remote: flag.default(false).describe('Only remote jobs'),
      verified: flag.default(false).describe('Only verified employers'),
    }),
    answer: pageOf(job),
  },
} as const satisfies EndpointGroup;

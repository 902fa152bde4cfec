import { payPeriod } from '@knotyard/contract/api/directory';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import type { JobRow } from '../../db/models/job';
import {
  jobPages,
  type JobPay,
  knownJob,
  type OwnJob,
  ownJobs,
} from '../../db/queries/jobs';
import { type JsonText, parseJson } from '../../db/statement';
import type { Context } from '../context';
import { currencyCode, minorUnitDigits } from '../currency';
import { refuseDuplicate } from '../duplicates';
import {
  changeListing,
  findOwnListing,
  type ListingRef,
} from '../listings/ownership';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';
import { webAddress } from '../webAddress';

export type { JobPay, OwnJob };

export const DEFAULT_PAY_PERIOD = 'year';

const NO_PAY = 'Every job shows its pay: enter an amount above zero.';
const pay = z.int(NO_PAY).positive(NO_PAY);

const jobInput = z
  .object({
    title: line(MAX_LENGTH.jobTitle),
    payMinCents: pay,
    payMaxCents: pay,
    currency: currencyCode,
    period: payPeriod.default(DEFAULT_PAY_PERIOD),
    location: line(MAX_LENGTH.location),
    remote: z.boolean().optional(),
    applyUrl: webAddress,
  })
  .refine(job => job.payMaxCents >= job.payMinCents, {
    path: ['payMaxCents'],
    error: 'The highest pay can’t be below the lowest.',
  })
  .transform(job => ({
    ...job,
    remote: job.remote ?? /^remote\b/i.test(job.location),
    currencyDigits: minorUnitDigits(job.currency),
  }));
export type JobInput = z.input<typeof jobInput>;

/** A job, and the user who is acting on it. */
interface JobRef {
  jobId: string;
  userId: string;
}

const refuseTwin = refuseDuplicate(
  'title',
  'A job with this title and apply address is already posted.',
);

export const readJobs = (
  context: Context,
  filters: ValidInputOf<'listJobs'>,
): Promise<JsonText<AnswerOf<'listJobs'>>> =>
  readPage(context, jobPages, filters);

/** Newest first, lapsed ones too. */
export const listOwnJobs = async (
  { db }: Context,
  userId: string,
): Promise<OwnJob[]> =>
  parseJson(found(await db.read(ownJobs, { userId }), 'list'));

const findJob = async ({ db }: Context, id: string): Promise<JobRow> =>
  found(await db.models.Job.findByPk(id), 'job');

export const findOwnJob = async (
  context: Context,
  { jobId, userId }: JobRef,
): Promise<JobRow> => {
  const job = await findJob(context, jobId);
  await findOwnListing(context, { productId: job.productId, userId });
  return job;
};

/**
 * The operator's way to add a job, or update the one of that title and apply
 * address, which keeps the day it was posted.
 */
export const saveJob = async (
  context: Context,
  productId: string,
  input: JobInput,
): Promise<JobRow> => {
  const { db, clock } = context;
  const fields = { ...parseInput(jobInput, input), productId };
  const [known] = await db.query(knownJob, fields);
  return known
    ? (await findJob(context, known.id)).update(fields)
    : db.models.Job.create({ ...fields, postedAt: clock() });
};

/** Posting a job again makes no second one, and reopens it if it has lapsed. */
export const postJob = async (
  context: Context,
  listing: ListingRef,
  input: JobInput,
): Promise<JobRow> => {
  const { db, clock, rateLimiter } = context;
  const fields = parseInput(jobInput, input);
  await rateLimiter.consume('posts', listing.userId);

  return changeListing(context, listing, async ({ id: productId }) => {
    const [known] = await db.query(knownJob, fields);
    if (known?.productId === productId) {
      const job = await findJob(context, known.id);
      if (!known.isOpen) {
        return job.update({ ...fields, postedAt: clock() });
      }
      const isRepeat = Object.entries(fields).every(
        ([name, value]) => job.get(name) === value,
      );
      if (isRepeat) {
        return job;
      }
    }
    return db.models.Job.create({
      ...fields,
      productId,
      postedAt: clock(),
    }).catch(refuseTwin);
  });
};

export const updateJob = async (
  context: Context,
  job: JobRef,
  input: JobInput,
): Promise<JobRow> =>
  (await findOwnJob(context, job))
    .update(parseInput(jobInput, input))
    .catch(refuseTwin);

export const removeJob = async (context: Context, job: JobRef): Promise<void> =>
  (await findOwnJob(context, job)).destroy();

import { JOB_LIFETIME_DAYS, payPeriod } from '@knotyard/contract/api/directory';
import { z } from 'zod';
import { currencyCode } from '../../../services/currency';
import {
  findOwnJob,
  type JobInput,
  listOwnJobs,
  postJob,
  removeJob,
  updateJob,
} from '../../../services/directory/jobs';
import { parseInput } from '../../../services/refusal';
import { DeleteForm } from '../../components/DeleteForm';
import { Page } from '../../components/Page';
import { Rows } from '../../components/Rows';
import { Section } from '../../components/Section';
import { checkbox, pricePer, text } from '../../kit/fields';
import { form, page } from '../../kit/route';
import { paths } from '../../paths';
import { JobForm } from './JobForm';
import { JobRow } from './JobRow';
import { listingOf, listingPage } from './listingPage';

const deletePath = (id: string): string => `/jobs/${id}/delete`;

const JOB = {
  title: text,
  payMinCents: text,
  payMaxCents: text,
  currency: currencyCode,
  period: payPeriod,
  location: text,
  remote: checkbox,
  applyUrl: text,
};

/** Pay can only be read once its currency and period are known. */
const withPay = (job: z.output<z.ZodObject<typeof JOB>>): JobInput => {
  const pay = pricePer(job.period, job.currency);
  const range = z.object({ payMinCents: pay, payMaxCents: pay });
  return { ...job, ...parseInput(range, job) };
};

export const jobRoutes = [
  listingPage(paths.jobs, async ({ context, id, user }) => {
    const jobs = await listOwnJobs(context, user.id);
    return (
      <>
        <Rows>
          {jobs
            .filter(job => job.companyProductId === id)
            .map(job => (
              <JobRow key={job.id} job={job} />
            ))}
        </Rows>
        <Section
          title="Post a job"
          hint={`Every job shows its pay, and stays on the board for ${JOB_LIFETIME_DAYS} days.`}>
          <JobForm action={paths.jobs(id)} submit="Post job" />
        </Section>
      </>
    );
  }),
  form({
    path: paths.jobs(':id'),
    access: 'member',
    fields: JOB,
    submit: async (visit, job) => {
      await postJob(visit.context, listingOf(visit), withPay(job));
      return { to: paths.jobs(visit.id), notice: 'Job posted.' };
    },
  }),
  page({
    path: paths.editJob(':id'),
    access: 'member',
    show: async ({ context, id, user }) => {
      const job = await findOwnJob(context, { jobId: id, userId: user.id });
      const hasLapsed = (await listOwnJobs(context, user.id)).some(
        own => own.id === id && own.state === 'lapsed',
      );
      return (
        <Page
          title="Edit job"
          lead={
            hasLapsed
              ? 'It has lapsed. Post it again to put it back on the board.'
              : job.title
          }>
          {hasLapsed ? (
            <JobForm
              action={paths.jobs(job.productId)}
              submit="Post again"
              job={job}
            />
          ) : (
            <JobForm action={paths.editJob(id)} submit="Save job" job={job} />
          )}
          <DeleteForm action={deletePath(id)} noun="job">
            It leaves the job board at once.
          </DeleteForm>
        </Page>
      );
    },
  }),
  form({
    path: paths.editJob(':id'),
    access: 'member',
    fields: JOB,
    submit: async ({ context, id, user }, job) => {
      const { productId } = await updateJob(
        context,
        { jobId: id, userId: user.id },
        withPay(job),
      );
      return { to: paths.jobs(productId), notice: 'Job saved.' };
    },
  }),
  form({
    path: deletePath(':id'),
    access: 'member',
    fields: {},
    submit: async ({ context, id, user }) => {
      await removeJob(context, { jobId: id, userId: user.id });
      return { to: paths.home, notice: 'Job deleted.' };
    },
  }),
];

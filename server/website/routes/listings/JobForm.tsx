import type React from 'react';
import { minorUnitDigits } from '../../../services/currency';
import type { JobInput } from '../../../services/directory/jobs';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Form } from '../../components/Form';
import { SelectField } from '../../components/SelectField';
import { ADDRESS_INPUT, TextField } from '../../components/TextField';
import { typeMoney } from '../../format';
import type { Typed } from '../../kit/typed';

const PERIODS = { year: 'Year', month: 'Month', hour: 'Hour' };

const typeJob = (job: JobInput): Typed => ({
  title: job.title,
  payMinCents: typeMoney(job.payMinCents, minorUnitDigits(job.currency)),
  payMaxCents: typeMoney(job.payMaxCents, minorUnitDigits(job.currency)),
  currency: job.currency,
  period: job.period,
  location: job.location,
  remote: job.remote ? 'on' : '',
  applyUrl: job.applyUrl,
});

interface JobFormProps {
  action: string;
  submit: string;
  job?: JobInput;
}

export const JobForm: React.FC<JobFormProps> = ({ job, ...form }) => (
  <Card>
    <Form {...form} values={job ? typeJob(job) : { currency: 'USD' }}>
      <TextField name="title" label="Job title" />
      <div className="pair">
        <TextField name="payMinCents" label="Lowest pay" inputMode="decimal" />
        <TextField name="payMaxCents" label="Highest pay" inputMode="decimal" />
      </div>
      <div className="pair">
        <TextField
          name="currency"
          label="Currency"
          autoCapitalize="characters"
        />
        <SelectField name="period" label="Per" options={PERIODS} />
      </div>
      <div>
        <TextField
          name="location"
          label="Location"
          placeholder="Lisbon, or anywhere in Europe"
        />
        <Checkbox name="remote" label="It can be done remotely" />
      </div>
      <TextField
        name="applyUrl"
        label="Where to apply"
        placeholder="example.com/jobs"
        {...ADDRESS_INPUT}
      />
    </Form>
  </Card>
);

import type React from 'react';
import type { ApplicationInput } from '../../../services/directory/applications';
import { Card } from '../../components/Card';
import { Form } from '../../components/Form';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { TextArea } from '../../components/TextArea';
import { TextField } from '../../components/TextField';
import { typeMoney } from '../../format';
import { paths } from '../../paths';

interface ApplicationFormProps {
  waiting?: ApplicationInput;
}

export const ApplicationForm: React.FC<ApplicationFormProps> = ({
  waiting,
}) => (
  <Section
    title={waiting ? 'Your application' : 'Get verified'}
    hint="Verified investors are listed in the directory, carry a badge in messages and can watch products.">
    <Card>
      <Form
        action={paths.investing}
        submit={waiting ? 'Update application' : 'Apply'}
        values={
          waiting && {
            name: waiting.name,
            type: waiting.type,
            checkMinCents: typeMoney(waiting.checkMinCents),
            checkMaxCents: typeMoney(waiting.checkMaxCents),
            evidence: waiting.evidence,
          }
        }>
        <TextField name="name" label="Name" hint="Your fund’s, or your own." />
        <SelectField
          name="type"
          label="You invest as"
          options={{ angel: 'An angel', fund: 'A fund' }}
        />
        <div className="pair">
          <TextField
            name="checkMinCents"
            label="Smallest check"
            hint="Such as $25k"
          />
          <TextField
            name="checkMaxCents"
            label="Largest check"
            hint="Such as $250,000"
          />
        </div>
        <TextArea
          name="evidence"
          label="How can we check?"
          hint="Links to your fund or past deals. Only Knotyard’s operators see them."
          rows={3}
          isOptional
        />
      </Form>
    </Card>
  </Section>
);

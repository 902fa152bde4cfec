import { COMPLETE_STACK_SIZE } from '@knotyard/contract/api/products';
import type React from 'react';
import {
  MAX_STACK_ENTRIES,
  type UsageInput,
} from '../../../services/listings/stack';
import { dated } from '../../../services/stacks/reportWords';
import { FieldRows } from '../../components/FieldRows';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { optional, rows, text, typedMonth } from '../../kit/fields';
import type { Texts } from '../../kit/typed';
import { EditorCard } from './EditorCard';

export const stackField = rows({
  name: text,
  since: optional(typedMonth),
  until: optional(typedMonth),
});

const formatMonth = (month?: string | null): string =>
  month ? dated(month, 'MMM yyyy') : '';

export const serializeUsage = ({ name, since, until }: UsageInput): Texts => ({
  name,
  since: formatMonth(since),
  until: formatMonth(until),
});

const summarizeUsage = ({ since, until }: Texts): string => {
  const start = since || 'this month';
  return until ? `From ${start} to ${until}` : `Since ${start}`;
};

interface StackSectionProps {
  popularTools: { name: string }[];
}

export const StackSection: React.FC<StackSectionProps> = ({ popularTools }) => (
  <Section
    id="stack"
    title="Stack"
    hint={`List ${COMPLETE_STACK_SIZE} or more tools, with months such as Mar 2026. When you leave one, fill in Until to record the switch.`}>
    <EditorCard>
      <FieldRows
        name="stack"
        noun="Tool"
        minRows={COMPLETE_STACK_SIZE}
        maxRows={MAX_STACK_ENTRIES}
        summarizeRow={summarizeUsage}>
        {row => (
          <>
            <TextField
              name={`${row}.name`}
              label="Tool"
              list="popular-tools"
              required={false}
            />
            <TextField
              name={`${row}.since`}
              label="Since"
              placeholder="This month"
              required={false}
            />
            <TextField
              name={`${row}.until`}
              label="Until"
              placeholder="Still in use"
              required={false}
            />
          </>
        )}
      </FieldRows>
      <datalist id="popular-tools">
        {popularTools.map(({ name }) => (
          <option key={name} value={name} />
        ))}
      </datalist>
    </EditorCard>
  </Section>
);

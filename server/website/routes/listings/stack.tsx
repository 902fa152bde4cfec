import { COMPLETE_STACK_SIZE } from '@knotyard/contract/api/products';
import { monthOf } from '@knotyard/contract/calendar';
import type React from 'react';
import {
  MAX_STACK_ENTRIES,
  setStack,
  type UsageInput,
} from '../../../services/listings/stack';
import { Card } from '../../components/Card';
import { FieldRows } from '../../components/FieldRows';
import { Form } from '../../components/Form';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { optional, rows, text, typedMonth } from '../../kit/fields';
import { form } from '../../kit/route';
import { listingOf } from './listingPage';

const stackPath = (id: string): string => `/products/${id}/stack`;

// The placeholder is for the browsers that have no month picker.
const MONTH_INPUT = { type: 'month', placeholder: 'YYYY-MM', required: false };

interface StackSectionProps {
  productId: string;
  stack: UsageInput[];
  popular: { name: string }[];
}

export const StackSection: React.FC<StackSectionProps> = ({
  productId,
  stack,
  popular,
}) => (
  <Section
    id="stack"
    title="Stack"
    hint={`List ${COMPLETE_STACK_SIZE} or more tools. A blank Since means this month. When you leave a tool, set Until, and the switch is recorded.`}>
    <Card>
      <Form
        action={stackPath(productId)}
        submit="Save stack"
        values={{
          stack: stack.map(usage => ({ ...usage, until: usage.until ?? '' })),
        }}>
        <FieldRows
          name="stack"
          noun="Tool"
          least={COMPLETE_STACK_SIZE}
          most={MAX_STACK_ENTRIES}>
          {row => (
            <>
              <TextField
                name={`${row}.name`}
                label="Tool"
                list="popular-tools"
                required={false}
              />
              <TextField name={`${row}.since`} label="Since" {...MONTH_INPUT} />
              <TextField name={`${row}.until`} label="Until" {...MONTH_INPUT} />
            </>
          )}
        </FieldRows>
        <datalist id="popular-tools">
          {popular.map(({ name }) => (
            <option key={name} value={name} />
          ))}
        </datalist>
      </Form>
    </Card>
  </Section>
);

export const stackRoutes = [
  form({
    path: stackPath(':id'),
    access: 'member',
    fields: {
      stack: rows({
        name: text,
        since: optional(typedMonth),
        until: optional(typedMonth),
      }),
    },
    submit: async (visit, { stack }) => {
      const thisMonth = monthOf(visit.context.clock());
      await setStack(
        visit.context,
        listingOf(visit),
        stack.map(usage => ({ ...usage, since: usage.since ?? thisMonth })),
      );
      return { to: '#stack', notice: 'Stack saved.' };
    },
  }),
];

import { COMPLETE_STACK_SIZE } from '@knotyard/contract/api/products';
import { monthOf } from '@knotyard/contract/calendar';
import type React from 'react';
import {
  MAX_STACK_ENTRIES,
  setStack,
  type UsageInput,
} from '../../../services/listings/stack';
import { dated } from '../../../services/stacks/reportWords';
import { Card } from '../../components/Card';
import { FieldRows } from '../../components/FieldRows';
import { Form } from '../../components/Form';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { optional, rows, text, typedMonth } from '../../kit/fields';
import { form } from '../../kit/route';
import { listingOf } from './listingPage';

const stackPath = (id: string): string => `/products/${id}/stack`;

const typeMonth = (month?: string | null): string =>
  month ? dated(month, 'MMM yyyy') : '';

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
    hint={`List ${COMPLETE_STACK_SIZE} or more tools, with months such as Mar 2026. When you leave one, fill in Until to record the switch.`}>
    <Card>
      <Form
        action={stackPath(productId)}
        submit="Save stack"
        values={{
          stack: stack.map(({ name, since, until }) => ({
            name,
            since: typeMonth(since),
            until: typeMonth(until),
          })),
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

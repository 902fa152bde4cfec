import { type PricingTier, pricingTier } from '@knotyard/contract/api/products';
import type React from 'react';
import { z } from 'zod';
import { MAX_TIERS } from '../../../services/listings/listings';
import { FieldRows } from '../../components/FieldRows';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { writeMoney } from '../../format';
import { optional, pricePer, text } from '../../kit/fields';
import type { Texts } from '../../kit/typed';
import { EditorCard } from './EditorCard';

// Monthly has no value, so that a row nobody touched is wholly blank.
const INTERVALS: Texts = { '': 'Monthly', year: 'Yearly', once: 'Once' };

const tierRow = z
  .object({
    name: text,
    priceCents: text,
    interval: optional(pricingTier.shape.interval).transform(
      interval => interval ?? 'month',
    ),
  })
  .transform((tier, context) => {
    // The price is parsed last, because it may name an interval of its own.
    const price = pricePer(tier.interval).safeParse(tier.priceCents);
    if (price.success) {
      return { ...tier, priceCents: price.data };
    }
    for (const { message } of price.error.issues) {
      context.addIssue({ code: 'custom', path: ['priceCents'], message });
    }
    return z.NEVER;
  });

export const pricingField = z.array(tierRow).default([]);

export const serializeTier = (tier: PricingTier): Texts => ({
  name: tier.name,
  priceCents: writeMoney(tier.priceCents),
  interval: tier.interval === 'month' ? '' : tier.interval,
});

const summarizeTier = ({ priceCents, interval = '' }: Texts): string =>
  [priceCents, INTERVALS[interval]].filter(Boolean).join(' · ');

export const PricingSection: React.FC = () => (
  <Section
    id="pricing"
    title="Pricing"
    hint="What each plan costs. A free one costs 0.">
    <EditorCard>
      <FieldRows
        name="pricing"
        noun="Tier"
        minRows={1}
        maxRows={MAX_TIERS}
        summarizeRow={summarizeTier}>
        {row => (
          <>
            <TextField name={`${row}.name`} label="Tier" required={false} />
            <TextField
              name={`${row}.priceCents`}
              label="Price in US$"
              inputMode="decimal"
              required={false}
            />
            <SelectField
              name={`${row}.interval`}
              label="Billed"
              options={INTERVALS}
            />
          </>
        )}
      </FieldRows>
    </EditorCard>
  </Section>
);

import { type PricingTier, pricingTier } from '@knotyard/contract/api/products';
import type React from 'react';
import { MAX_TIERS, updateListing } from '../../../services/listings/listings';
import { Card } from '../../components/Card';
import { FieldRows } from '../../components/FieldRows';
import { Form } from '../../components/Form';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { typeMoney } from '../../format';
import { dollars, optional, rows, text } from '../../kit/fields';
import { form } from '../../kit/route';
import { listingOf } from './listingPage';

const pricingPath = (id: string): string => `/products/${id}/pricing`;

// Monthly has no value, so that a row nobody touched is wholly blank.
const INTERVALS = { '': 'Monthly', year: 'Yearly', once: 'Once' };

interface PricingSectionProps {
  productId: string;
  pricing: PricingTier[];
}

export const PricingSection: React.FC<PricingSectionProps> = ({
  productId,
  pricing,
}) => (
  <Section
    id="pricing"
    title="Pricing"
    hint="What each plan costs. A free one costs 0.">
    <Card>
      <Form
        action={pricingPath(productId)}
        submit="Save pricing"
        values={{
          pricing: pricing.map(tier => ({
            ...tier,
            priceCents: typeMoney(tier.priceCents),
          })),
        }}>
        <FieldRows name="pricing" noun="Tier" least={1} most={MAX_TIERS}>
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
      </Form>
    </Card>
  </Section>
);

export const pricingRoutes = [
  form({
    path: pricingPath(':id'),
    access: 'member',
    fields: {
      pricing: rows({
        name: text,
        priceCents: dollars,
        interval: optional(pricingTier.shape.interval),
      }),
    },
    submit: async (visit, { pricing }) => {
      await updateListing(visit.context, listingOf(visit), {
        pricing: pricing.map(tier => ({
          ...tier,
          interval: tier.interval ?? 'month',
        })),
      });
      return { to: '#pricing', notice: 'Pricing saved.' };
    },
  }),
];

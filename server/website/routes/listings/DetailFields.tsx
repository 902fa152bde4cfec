import type { ProductSummary } from '@knotyard/contract/api/products';
import type React from 'react';
import { Logo } from '../../components/Picture';
import { PictureField } from '../../components/PictureField';
import { ADDRESS_INPUT, TextField } from '../../components/TextField';

interface DetailFieldsProps {
  /** Left out while the product is being listed. */
  listing?: ProductSummary;
}

export const DetailFields: React.FC<DetailFieldsProps> = ({ listing }) => (
  <>
    <TextField name="name" label="Name" />
    <TextField
      name="websiteUrl"
      label="Website"
      placeholder="example.com"
      {...ADDRESS_INPUT}
    />
    <TextField
      id="tagline"
      name="tagline"
      label="Tagline"
      hint="What it does, in one line."
      isOptional
    />
    {listing && (
      <TextField
        name="statedCloudCost"
        label="Monthly cloud cost"
        hint="In US dollars. It shows as self-reported, and a cost from your billing source takes its place."
        inputMode="decimal"
        isOptional
      />
    )}
    <PictureField
      name="logo"
      label="Logo"
      current={listing?.logoUrl && <Logo of={listing} />}
    />
  </>
);

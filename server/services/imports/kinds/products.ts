import { monthOf } from '@knotyard/contract/calendar';
import type { ProductRow } from '../../../db/models/product';
import { findOrCreateUser } from '../../accounts/users';
import type { Context } from '../../context';
import { closeEndedBoards } from '../../launches/board';
import { addLaunch } from '../../launches/schedule';
import { createListing, updateListing } from '../../listings/listings';
import { addToStack } from '../../listings/stack';
import { refuseField } from '../../refusal';
import { linkBillingAccount } from '../../revenue/accounts';
import { websiteKeyOf } from '../../webAddress';
import {
  readDate,
  readDollars,
  readEmail,
  readNames,
  readText,
  readWebAddress,
} from '../cells';
import { type ImportKind, optional, required, type RowOf } from '../importKind';

const columns = {
  name: required(readText),
  website: required(readWebAddress, 'websiteUrl'),
  'owner email': required(readEmail),
  tagline: optional(readText),
  'launch date': optional(readDate, 'launchDate'),
  stack: optional(readNames),
  'cloud cost': optional(readDollars, 'statedCloudCost'),
  'billing source': optional(readText, 'sourceId'),
  'billing account': optional(readText, 'account'),
};
type Row = RowOf<typeof columns>;

const saveListing = async (context: Context, row: Row): Promise<ProductRow> => {
  const owner = await findOrCreateUser(context, row['owner email']);
  const fields = {
    name: row.name,
    tagline: row.tagline,
    statedCloudCost: row['cloud cost'],
  };
  const known = await context.db.models.Product.findOne({
    where: { websiteKey: websiteKeyOf(row.website) },
  });
  if (!known) {
    return createListing(context, owner.id, {
      ...fields,
      websiteUrl: row.website,
    });
  }
  if (known.ownerId !== owner.id) {
    throw refuseField('owner email', 'Someone else has listed this website.');
  }
  return updateListing(
    context,
    { productId: known.id, userId: owner.id },
    fields,
  );
};

const saveBilling = async (
  context: Context,
  productId: string,
  { 'billing source': source, 'billing account': account }: Row,
): Promise<void> => {
  if (source && account) {
    const sourceId = context.settings.BILLING_SOURCES.find(({ id, name }) =>
      [id, name].some(known => known.toLowerCase() === source.toLowerCase()),
    )?.id;
    await linkBillingAccount(context, {
      productId,
      sourceId: sourceId ?? source,
      account,
    });
  } else if (source || account) {
    throw refuseField(
      source ? 'account' : 'sourceId',
      'A billing source and a billing account go together.',
    );
  }
};

export const products: ImportKind<Row> = {
  columns,
  keyOf: row => websiteKeyOf(row.website),
  save: async (context, row) => {
    const { 'launch date': launchDate, stack } = row;
    const product = await saveListing(context, row);
    if (launchDate) {
      await addLaunch(context, product, launchDate);
    }
    if (stack) {
      // Dating them all this month would make every tool a riser in its report.
      const thisMonth = monthOf(context.clock());
      const since =
        launchDate && launchDate < thisMonth
          ? launchDate.slice(0, 7)
          : thisMonth;
      await addToStack(
        context,
        product.id,
        stack.map(name => ({ name, since })),
      );
    }
    await saveBilling(context, product.id, row);
  },
  finish: closeEndedBoards,
};

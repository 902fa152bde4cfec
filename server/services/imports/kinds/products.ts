import { monthOf } from '@knotyard/contract/calendar';
import { findOrCreateUsers } from '../../accounts/users';
import type { Context } from '../../context';
import { closeEndedBoards } from '../../launches/board';
import { addLaunches } from '../../launches/schedule';
import { saveListings } from '../../listings/listings';
import { addToStacks, type UsageInput } from '../../listings/stack';
import { refuseField } from '../../refusal';
import { linkBillingAccount } from '../../revenue/accounts';
import { wasDisconnected } from '../../revenue/connections';
import { websiteKeyOf } from '../../webAddress';
import {
  readDate,
  readEmail,
  readMonthlyPrice,
  readNames,
  readText,
  readWebAddress,
} from '../cells';
import { type ImportKind, optional, required, type RowOf } from '../importKind';

const columns = {
  name: required(readText),
  website: required(readWebAddress, 'websiteUrl'),
  'owner email': required(readEmail, 'ownerId'),
  tagline: optional(readText),
  'launch date': optional(readDate, 'launchDate'),
  stack: optional(readNames),
  'cloud cost': optional(readMonthlyPrice, 'statedCloudCost'),
  'billing source': optional(readText, 'sourceId'),
  'billing account': optional(readText, 'account'),
};
type Row = RowOf<typeof columns>;

const saveBilling = async (
  context: Context,
  productId: string,
  { 'billing source': source, 'billing account': account }: Row,
): Promise<void> => {
  if (source && account) {
    const sourceId = context.settings.BILLING_SOURCES.find(({ id, name }) =>
      [id, name].some(known => known.toLowerCase() === source.toLowerCase()),
    )?.id;
    const link = { productId, sourceId: sourceId ?? source, account };
    // Relinking would publish revenue that the owner has withdrawn.
    if (!(await wasDisconnected(context, link))) {
      await linkBillingAccount(context, link);
    }
  } else if (source || account) {
    throw refuseField(
      source ? 'account' : 'sourceId',
      'A billing source and a billing account go together.',
    );
  }
};

// Dating them all this month would make every tool a riser in its report.
const stackOf = (row: Row, thisMonth: string): UsageInput[] => {
  const launchMonth = row['launch date']?.slice(0, 7) ?? thisMonth;
  const since = launchMonth < thisMonth ? launchMonth : thisMonth;
  return (row.stack ?? []).map(name => ({ name, since }));
};

export const products: ImportKind<Row> = {
  columns,
  keyOf: row => websiteKeyOf(row.website),
  save: async (context, rows) => {
    const userAt = await findOrCreateUsers(
      context,
      rows.map(row => row['owner email']),
    );
    const productAt = await saveListings(
      context,
      rows.map(row => ({
        ownerId: userAt(row['owner email']).id,
        name: row.name,
        websiteUrl: row.website,
        tagline: row.tagline,
        statedCloudCost: row['cloud cost'],
      })),
    );
    await addLaunches(
      context,
      rows.flatMap(({ website, 'launch date': launchDate }) =>
        launchDate ? { product: productAt(website), launchDate } : [],
      ),
    );
    await addToStacks(
      context,
      rows.map(row => ({
        productId: productAt(row.website).id,
        stack: stackOf(row, monthOf(context.clock())),
      })),
    );
    for (const row of rows) {
      await saveBilling(context, productAt(row.website).id, row);
    }
  },
  finish: closeEndedBoards,
};

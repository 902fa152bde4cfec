import { type BillingEventOf, billingId } from '@knotyard/contract/api/billing';
import { z } from 'zod';
import {
  type AccountRef,
  advanceSync,
  attachAccount,
} from '../../db/queries/billing';
import type { Context } from '../context';
import { queueJob } from '../jobQueue';
import { refreshCompleteness } from '../listings/completeness';
import { lockProduct } from '../listings/ownership';
import { found, parseInput, Refusal, refuseField } from '../refusal';
import { type Delivery, storeReceipt } from './ledger';
import { refreshRevenue } from './refresh';
import { requireSource } from './sources';

interface Linking extends AccountRef {
  productId: string;
  /** The timestamp of the source's `account.linked`, if that is the cause. */
  linkedAt?: Date;
}

const accountInput = z.object({ account: billingId });

/** Safe to repeat. The account counts from its next `account.synced`. */
export const linkBillingAccount = (
  context: Context,
  linking: Linking,
): Promise<void> =>
  context.db.transaction(async () => {
    requireSource(context, linking.sourceId);
    parseInput(accountInput, linking);
    found(await lockProduct(context, linking.productId), 'product');
    const [attached] = await context.db.query(attachAccount, linking);
    if (!attached) {
      throw refuseField(
        'account',
        'That billing account already feeds another product.',
        'conflict',
      );
    }
    await refreshCompleteness(context, linking.productId);
  });

/** Its revenue leaves the product at once. Its events stay, for a later link. */
export const unlinkBillingAccount = (
  context: Context,
  id: string,
  productId: string,
): Promise<void> =>
  context.db.transaction(async () => {
    await lockProduct(context, productId);
    await context.db.models.BillingAccount.update(
      { productId: null, syncedAt: null, counting: false },
      { where: { id, productId } },
    );
    await refreshCompleteness(context, productId);
    await refreshRevenue(context, { productId });
  });

export const applyAccountEvent = (
  context: Context,
  ref: AccountRef,
  event: Delivery<BillingEventOf<'account.synced' | 'account.unlinked'>>,
): Promise<void> =>
  context.db.transaction(async () => {
    const { id, productId, linkedAt } = found(
      await context.db.models.BillingAccount.findOne({ where: { ...ref } }),
      'billing account',
    );
    if (productId) {
      await lockProduct(context, productId);
    }
    const receipt = await storeReceipt(context, ref, event);
    if (receipt.productId !== productId) {
      // Rolls the receipt back, so that the source's retry is applied.
      throw new Refusal(
        'conflict',
        'The account was linked or unlinked concurrently. Retry the event.',
      );
    }
    const predatesLink = linkedAt && new Date(event.timestamp) < linkedAt;
    if (!productId || !receipt.isNew || predatesLink) {
      return;
    }

    if (event.type === 'account.unlinked') {
      await unlinkBillingAccount(context, id, productId);
    } else {
      await context.db.query(advanceSync, { id, timestamp: event.timestamp });
      await queueJob(context, 'refreshRevenue', { productId }, productId);
    }
  });

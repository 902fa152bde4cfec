import { id } from '@knotyard/contract/fields';
import {
  type AccountRef,
  type ConnectionRow,
  connectionsOf,
} from '../../db/queries/billing';
import type { Context } from '../context';
import { found } from '../refusal';
import { unlinkBillingAccount } from './accounts';
import { lapseAfter } from './refresh';
import { findSource } from './sources';

export interface Connection extends ConnectionRow {
  sourceName: string;
  /** Waiting for its history, in the figures, or unheard for too long. */
  state: 'waiting' | 'counting' | 'silent';
}

const stateOf = (
  { counting, lastHeardAt }: ConnectionRow,
  now: Date,
): Connection['state'] => {
  if (lastHeardAt && lapseAfter(lastHeardAt) <= now) {
    return 'silent';
  }
  return counting ? 'counting' : 'waiting';
};

export const listConnections = async (
  context: Context,
  userId: string,
): Promise<Connection[]> => {
  const rows = await context.db.query(connectionsOf, { userId });
  return rows.map(row => ({
    ...row,
    sourceName: findSource(context, row.sourceId)?.name ?? row.sourceId,
    state: stateOf(row, context.clock()),
  }));
};

/** Unlinks an account at its owner's request. Idempotent. */
export const disconnect = async (
  context: Context,
  userId: string,
  connectionId: string,
): Promise<void> => {
  const accountId = found(id.safeParse(connectionId).data, 'connection');
  const account = await context.db.models.BillingAccount.findOne({
    where: { id: accountId, ownerId: userId },
  });
  const { productId } = found(account, 'connection');
  if (productId) {
    await context.db.transaction(async () => {
      await unlinkBillingAccount(context, accountId, productId);
      await context.db.models.BillingAccount.update(
        { disconnectedProductId: productId },
        { where: { id: accountId } },
      );
    });
  }
};

/** The source isn't told of a `disconnect`, so it may still be sending events. */
export const wasDisconnected = async (
  { db }: Context,
  { sourceId, account, productId }: AccountRef & { productId: string },
): Promise<boolean> =>
  (await db.models.BillingAccount.count({
    where: { sourceId, account, disconnectedProductId: productId },
  })) > 0;

import { id } from '@knotyard/contract/fields';
import { devicesOfUser, type SignedInDevice } from '../../db/queries/sessions';
import type { Context } from '../context';
import { parseInput } from '../refusal';
import { type Caller, endSession } from './sessions';

export type { SignedInDevice };

/** The caller's own first, then the most lately used. */
export const listSignedInDevices = (
  { db }: Context,
  caller: Caller,
): Promise<SignedInDevice[]> => db.query(devicesOfUser, caller);

export const signOutDevice = async (
  context: Context,
  { userId }: Caller,
  sessionId: string,
): Promise<void> =>
  endSession(context, { userId, sessionId: parseInput(id, sessionId) });

export const signOutEverywhere = async (
  { db }: Context,
  userId: string,
): Promise<void> => {
  await db.models.Session.destroy({ where: { userId } });
};

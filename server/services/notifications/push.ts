import { forceLeftToRight } from '@knotyard/contract/bidi';
import type { ValidInputOf } from '@knotyard/contract/endpoints';
import { upsertDevice } from '../../db/queries/devices';
import { duePush } from '../../db/queries/notifications';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { JobPayloads } from '../jobQueue';

/** A token moves to the sign-in that last gave it, in place of that one's own. */
export const registerDevice = async (
  { db }: Context,
  { sessionId }: Caller,
  device: ValidInputOf<'registerDevice'>,
): Promise<void> => {
  await db.query(upsertDevice, { ...device, sessionId });
};

export const pushNotification = async (
  { db, pushSender }: Context,
  job: JobPayloads['pushNotification'],
): Promise<void> => {
  const [due] = await db.query(duePush, job);
  if (!due) {
    return;
  }
  const { id, kind, title, detail, targetRef } = due.notification;
  await pushSender?.send({
    token: due.token,
    platform: due.platform,
    notificationId: id,
    kind,
    title: forceLeftToRight(title),
    body: detail,
    targetRef,
  });
};

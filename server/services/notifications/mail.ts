import type { NotificationKind } from '@knotyard/contract/api/notifications';
import { forceLeftToRight } from '@knotyard/contract/bidi';
import { dueMail } from '../../db/queries/notifications';
import type { Context } from '../context';
import type { JobPayloads } from '../jobQueue';
import { composeMail } from '../mail/composeMail';
import { OCCASIONS, unsubscribeUrl } from './unsubscribe';

const ACTIONS: Record<NotificationKind, string> = {
  launch_live: 'See your launch',
  revenue_milestone: 'See the milestone',
  investor_watch: 'See who is watching',
  thread_reply: 'Read the reply',
  message: 'Open the conversation',
};

export const mailNotification = async (
  context: Context,
  job: JobPayloads['mailNotification'],
): Promise<void> => {
  const [due] = await context.db.query(dueMail, job);
  if (!due) {
    return;
  }
  const { kind, title, detail, targetRef } = due.notification;
  const optOut = unsubscribeUrl(context, due.notification);
  await context.mailer.send({
    ...composeMail(due.email, {
      subject: forceLeftToRight(title),
      heading: title,
      body: detail,
      action: {
        label: ACTIONS[kind],
        url: context.settings.PUBLIC_URL + targetRef,
      },
      footnote: `You asked for an email when ${OCCASIONS[kind]}.`,
      footLink: { label: 'Unsubscribe', url: optOut },
    }),
    headers: {
      'Auto-Submitted': 'auto-generated',
      'List-Unsubscribe': `<${optOut}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
};

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';
import type { Message, OutgoingMessage } from '@knotyard/contract/api/inbox';
import { formatDate, formatTime } from '../../utils/formatDate';
import type { TranscriptLineProps } from './TranscriptLine';

// One person's messages this close together share a time stamp.
const RUN_MINUTES = 5;

export interface Line extends TranscriptLineProps {
  /** The same while a message is on its way and once it is stored. */
  id: string;
}

const nameDay = (moment: string): string => {
  if (isToday(moment)) {
    return t('inbox.today');
  }
  return isYesterday(moment) ? t('inbox.yesterday') : formatDate(moment);
};

const continues = (message: Message, next: Message | undefined): boolean =>
  next?.senderId === message.senderId &&
  isSameDay(next.sentAt, message.sentAt) &&
  differenceInMinutes(next.sentAt, message.sentAt) < RUN_MINUTES;

/** Oldest first, from messages that come newest first. */
export const toLines = (
  messages: Message[],
  viewerId: string,
  otherName: string,
): Line[] =>
  messages
    .map((message, index): Line => {
      const { clientId, senderId, body, sentAt, readAt } = message;
      const earlier = messages[index + 1];
      const isOwn = senderId === viewerId;
      const time = formatTime(sentAt);
      const stamp = isOwn && readAt ? t('inbox.readAt', { time }) : time;
      return {
        id: isOwn ? clientId : message.id,
        body,
        isOwn,
        sender: isOwn ? t('inbox.you') : otherName,
        day:
          earlier && isSameDay(earlier.sentAt, sentAt)
            ? undefined
            : nameDay(sentAt),
        stamp: continues(message, messages[index - 1]) ? undefined : stamp,
      };
    })
    .reverse();

export const lineInFlight = ({ clientId, body }: OutgoingMessage): Line => ({
  id: clientId,
  body,
  isOwn: true,
  sender: t('inbox.you'),
  stamp: t('inbox.sending'),
});

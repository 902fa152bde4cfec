import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import type { Message, OutgoingMessage } from '@knotyard/contract/api/inbox';
import { formatTime } from '../../utils/formatDate';
import type { TranscriptLineProps } from './TranscriptLine';

// Consecutive messages from one sender within this interval share a timestamp.
const GROUP_INTERVAL_MINUTES = 5;

export interface Line extends TranscriptLineProps {
  /** The same while a message is on its way and once it is stored. */
  id: string;
}

const isSameGroup = (message: Message, next: Message | undefined): boolean =>
  next?.senderId === message.senderId &&
  isSameDay(next.sentAt, message.sentAt) &&
  differenceInMinutes(next.sentAt, message.sentAt) < GROUP_INTERVAL_MINUTES;

/** Oldest first, from messages that come newest first. */
export const toLines = (
  messages: Message[],
  viewerId: string,
  otherName: string,
): Line[] =>
  messages
    .map((message, index): Line => {
      const { clientId, senderId, body, sentAt, readAt } = message;
      const previous = messages[index + 1];
      const isOwn = senderId === viewerId;
      const time = formatTime(sentAt);
      const stamp = isOwn && readAt ? t('inbox.readAt', { time }) : time;
      return {
        id: isOwn ? clientId : message.id,
        body,
        isOwn,
        sender: isOwn ? t('inbox.you') : otherName,
        dayLabelDate:
          previous && isSameDay(previous.sentAt, sentAt) ? undefined : sentAt,
        stamp: isSameGroup(message, messages[index - 1]) ? undefined : stamp,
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

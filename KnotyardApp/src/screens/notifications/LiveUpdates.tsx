import React from 'react';
import type { NotificationKind } from '@knotyard/contract/api/notifications';
import type { EndpointName } from '@knotyard/contract/endpoints';
import { useCache } from '../../hooks/useCache';
import { useReceiveMessage } from '../../hooks/useConversations';
import { useLiveConnection } from '../../hooks/useLiveConnection';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { useViewerId } from '../../hooks/useSession';
import { useRecordTally } from '../../hooks/useVotes';
import { PushReceiver } from './PushReceiver';

/** The reads that a kind of news outdates. A message has its own event. */
const OUTDATED: Partial<Record<NotificationKind, EndpointName[]>> = {
  launch_live: ['getDashboard', 'listMyListings'],
  revenue_milestone: ['getDashboard', 'listMyListings', 'listMilestones'],
  investor_watch: ['getDashboard', 'listWatchers'],
  thread_reply: ['getThread', 'listPosts'],
};

export const LiveUpdates: React.FC = () => {
  const cache = useCache();
  const viewerId = useViewerId();

  useLiveConnection();
  useLiveEvent('vote.count', useRecordTally());
  useLiveEvent('message.new', useReceiveMessage());
  useLiveEvent('notification.new', ({ kind }) => {
    void cache.refresh('listNotifications');
    OUTDATED[kind]?.forEach(read => cache.refresh(read));
  });

  return viewerId ? <PushReceiver key={viewerId} /> : null;
};

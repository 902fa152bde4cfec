import React from 'react';
import type { NotificationKind } from '@knotyard/contract/api/notifications';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';

const ICONS: Record<string, IconName> = {
  launch_live: 'rocket',
  revenue_milestone: 'trophy',
  investor_watch: 'eye',
  thread_reply: 'comments',
  message: 'envelope',
} satisfies Record<NotificationKind, IconName>;

interface KindDiscProps {
  /** A newer server may have kinds that this app doesn't. */
  kind: string;
}

export const KindDisc: React.FC<KindDiscProps> = ({ kind }) => (
  <IconDisc icon={ICONS[kind] ?? 'bell'} size={40} />
);

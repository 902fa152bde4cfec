import React from 'react';
import type { NotificationKind } from '@knotyard/contract/api/notifications';
import { brand } from '@knotyard/contract/tokens';
import { IconDisc } from '../../components/IconDisc';

type Look = React.ComponentProps<typeof IconDisc>;

const [AMBER, LAVENDER, MINT, SKY, LIME] = brand.pastels;

const LOOKS: Record<string, Look> = {
  launch_live: { icon: 'rocket', tint: MINT },
  revenue_milestone: { icon: 'trophy', tint: AMBER },
  investor_watch: { icon: 'eye', tint: SKY },
  thread_reply: { icon: 'comments', tint: LIME },
  message: { icon: 'envelope', tint: LAVENDER },
} satisfies Record<NotificationKind, Look>;

interface KindDiscProps {
  /** A newer server may have kinds that this app doesn't. */
  kind: string;
}

export const KindDisc: React.FC<KindDiscProps> = ({ kind }) => (
  <IconDisc icon="bell" size={40} {...LOOKS[kind]} />
);

import type React from 'react';
import { useLiveConnection } from '../../hooks/useLiveConnection';
import { useLiveEvent } from '../../hooks/useLiveEvent';
import { useRecordTally } from '../../hooks/useVotes';

export const LiveUpdates: React.FC = () => {
  useLiveConnection();
  useLiveEvent('vote.count', useRecordTally());
  return null;
};

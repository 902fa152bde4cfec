import React from 'react';
import { useViewerId } from '../../hooks/useSession';
import { MemberPage } from './account/MemberPage';
import { VisitorPage } from './account/VisitorPage';

export const MeScreen: React.FC = () => {
  const viewerId = useViewerId();
  return viewerId ? <MemberPage viewerId={viewerId} /> : <VisitorPage />;
};

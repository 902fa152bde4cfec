import React from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DetailPage } from '../../../components/DetailPage';
import { Masthead } from '../../../components/Masthead';
import { ProfileSummary } from '../../../components/ProfileSummary';
import { useMyListings } from '../../../hooks/useListings';
import { useViewer } from '../../../hooks/useViewer';
import { isInvestor } from '../../../utils/isInvestor';
import { useWebsiteAction } from '../../shared/useWebsiteAction';
import { MyListingsSection } from '../listings/MyListingsSection';
import { AboutSection } from './AboutSection';
import { AccountSections } from './AccountSections';
import { SetupReminders } from './SetupReminders';
import { SignOutButton } from './SignOutButton';
import { WebsiteRow } from './WebsiteRow';

interface MemberPageProps {
  viewerId: string;
}

export const MemberPage: React.FC<MemberPageProps> = ({ viewerId }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const listings = useMyListings();
  const editProfileAction = useWebsiteAction('profile');
  // Null counts as an answer, so settings and Sign out never wait for one.
  const user = viewer.data ?? null;
  // Either retry row refreshes both reads, so only one is shown.
  const hasListingsRetryRow = listings.error && !listings.data;
  const error = hasListingsRetryRow ? null : (viewer.error ?? listings.error);

  const refresh = async (): Promise<void> => {
    await Promise.all([viewer.refresh(), listings.refresh()]);
  };

  return (
    <>
      <Masthead title={t('tabs.Me')} actions={<Chip {...editProfileAction} />}>
        {user && (
          <ProfileSummary person={user} role={user.role} knots={user.knots} />
        )}
      </Masthead>
      <DetailPage read={{ ...viewer, data: user, error, refresh }}>
        {() => (
          <>
            {user && <SetupReminders user={user} />}
            {isInvestor(user) && (
              <Card flush>
                <WebsiteRow
                  page="investing"
                  subtitle={t('me.investingSummary')}
                />
              </Card>
            )}
            <MyListingsSection read={{ ...listings, refresh }} />
            <AccountSections
              viewerId={viewerId}
              email={user?.email ?? undefined}
              showsInvesting={!isInvestor(user)}
            />
            <AboutSection />
            <SignOutButton />
          </>
        )}
      </DetailPage>
    </>
  );
};

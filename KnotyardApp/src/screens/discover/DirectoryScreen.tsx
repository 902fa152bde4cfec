import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TrackTabs } from '../../components/TrackTabs';
import type { ScreenProps } from '../../types/routes';
import { InvestorList } from './directory/InvestorList';
import { JobList } from './directory/JobList';

const SECTIONS = ['investors', 'jobs'] as const;

export const DirectoryScreen: React.FC<ScreenProps<'Directory'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const section = route.params?.section === 'jobs' ? 'jobs' : 'investors';

  return (
    <>
      <ScreenHeader back title={t('directory.title')}>
        <TrackTabs<typeof section>
          label={t('directory.title')}
          choices={SECTIONS.map(value => ({
            value,
            label: t(`directory.${value}.title`),
          }))}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </ScreenHeader>
      {section === 'investors' ? <InvestorList /> : <JobList />}
    </>
  );
};

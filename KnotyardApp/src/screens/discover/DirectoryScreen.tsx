import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TrackTabs } from '../../components/TrackTabs';
import { InvestorList } from './directory/InvestorList';
import { JobList } from './directory/JobList';

const PARTS = ['investors', 'jobs'] as const;

export const DirectoryScreen: React.FC = () => {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('investors');

  return (
    <>
      <ScreenHeader back title={t('directory.title')}>
        <TrackTabs
          label={t('directory.title')}
          choices={PARTS.map(value => ({
            value,
            label: t(`directory.${value}.title`),
          }))}
          value={part}
          onChange={setPart}
        />
      </ScreenHeader>
      {part === 'investors' ? <InvestorList /> : <JobList />}
    </>
  );
};

import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Definition } from '../../../components/Definition';
import { JobCard } from '../../../components/directory/JobCard';
import { ItemList } from '../../../components/ItemList/ItemList';
import { SideScroll } from '../../../components/SideScroll';
import { useJobs } from '../../../hooks/useDirectory';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { ReportMenu } from '../../shared/ReportMenu/ReportMenu';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

const FILTERS = ['remote', 'verified'] as const;
const UNFILTERED = { remote: false, verified: false };

export const JobList: React.FC = () => {
  const { t } = useTranslation();
  const { openLink } = useWebsite();
  const newProductAction = useWebsiteAction('newProduct');
  const openProduct = useOpenPage('Product');
  const [filters, setFilters] = useState(UNFILTERED);
  const jobs = useJobs(filters);
  const isFiltered = filters.remote || filters.verified;
  const handleClear = (): void => setFilters(UNFILTERED);

  return (
    <ItemList
      shape="cards"
      read={jobs}
      resetKey={JSON.stringify(filters)}
      keyOf={job => job.id}
      renderItem={job => (
        <JobCard
          job={job}
          menu={
            <ReportMenu
              plain
              targetType="job"
              targetId={job.id}
              name={job.title}
              ownerId={job.company.ownerId}
            />
          }
          onOpenCompany={openProduct}
          onApply={openLink}
        />
      )}
      controls={
        <SideScroll>
          <View style={layout.row}>
            <Chip
              filled={!isFiltered}
              label={t('directory.all')}
              onPress={handleClear}
            />
            {FILTERS.map(name => (
              <Chip
                key={name}
                role="checkbox"
                aria-checked={filters[name]}
                filled={filters[name]}
                label={t(`directory.jobs.${name}`)}
                onPress={() =>
                  setFilters({ ...filters, [name]: !filters[name] })
                }
              />
            ))}
          </View>
        </SideScroll>
      }
      header={
        <Definition
          summary={t('directory.jobs.summary')}
          title={t('directory.jobs.definitionTitle')}
          body={t('directory.jobs.definition')}
        />
      }
      empty={
        isFiltered
          ? {
              icon: 'filter',
              title: t('directory.jobs.noMatchTitle'),
              body: t('directory.jobs.noMatchBody'),
              action: {
                label: t('directory.clearFilters'),
                onPress: handleClear,
              },
            }
          : {
              icon: 'briefcase',
              title: t('directory.jobs.emptyTitle'),
              body: t('directory.jobs.emptyBody'),
              action: newProductAction,
            }
      }
    />
  );
};

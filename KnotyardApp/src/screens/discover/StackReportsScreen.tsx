import React from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components/ItemList/ItemList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StackReportCard } from '../../components/stacks/StackReportCard';
import { useStackReports } from '../../hooks/useStackReports';
import type { ScreenProps } from '../../types/routes';

export const StackReportsScreen: React.FC<ScreenProps<'StackReports'>> = ({
  navigation,
}) => {
  const { t } = useTranslation();
  const reports = useStackReports();

  return (
    <>
      <ScreenHeader back title={t('stacks.reports.title')} />
      <ItemList
        shape="cards"
        read={reports}
        keyOf={report => report.id}
        renderItem={report => (
          <StackReportCard
            report={report}
            onPress={id => navigation.navigate('StackReport', { id })}
          />
        )}
        empty={{
          icon: 'chart-simple',
          title: t('stacks.reports.emptyTitle'),
          body: t('stacks.reports.emptyBody'),
          action: {
            label: t('stacks.reports.browse'),
            onPress: () => navigation.popTo('Tools'),
          },
        }}
      />
    </>
  );
};

import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dashboard } from '@knotyard/contract/api/listings';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../../components/Button';
import { Definition } from '../../../components/Definition';
import { FillInNext } from '../../../components/listings/FillInNext';
import { ViewsCard } from '../../../components/listings/ViewsCard';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { BandComparisonCard } from '../../../components/stacks/BandComparisonCard';
import { StackPriceChanges } from '../../../components/stacks/StackPriceChanges';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { InvestorInterest } from './InvestorInterest';
import { OwnLaunchRow } from './OwnLaunchRow';

interface DashboardSectionsProps {
  dashboard: Dashboard;
}

export const DashboardSections: React.FC<DashboardSectionsProps> = ({
  dashboard,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWebsite } = useWebsite();
  const { id, hidden, launches, bandComparison } = dashboard;
  const openSchedule = (): Promise<void> =>
    openWebsite(websitePaths.launches(id));

  return (
    <>
      {hidden && (
        <Notice
          icon="eye-slash"
          title={t('listings.hidden')}
          detail={t('listings.hiddenDetail')}
        />
      )}
      <View>
        <View style={layout.grid}>
          <ViewsCard icon="eye" days={7} {...dashboard.views7Days} />
          <ViewsCard icon="calendar" days={30} {...dashboard.views30Days} />
        </View>
        <Definition
          summary={t('listings.viewsSummary')}
          title={t('listings.viewsTitle')}
          body={t('listings.viewsDefinition')}
        />
      </View>
      <InvestorInterest dashboard={dashboard} />
      <FillInNext
        dashboard={dashboard}
        onFillIn={item => openWebsite(websitePaths.editProduct(id, item))}
      />

      <Section title={t('listings.launches')}>
        <RowGroup>
          {launches.map(launch => (
            <OwnLaunchRow
              key={launch.id}
              launch={launch}
              onReschedule={openSchedule}
            />
          ))}
          {launches[0]?.status !== 'scheduled' && (
            <Row
              title={t('listings.schedule')}
              subtitle={t('listings.scheduleHint')}
              leadsTo="website"
              onPress={openSchedule}
            />
          )}
        </RowGroup>
      </Section>

      {bandComparison && <BandComparisonCard comparison={bandComparison} />}
      {dashboard.stackSize > 0 && (
        <StackPriceChanges
          changes={dashboard.stackPriceChanges}
          onOpenTool={toolId => navigation.navigate('Tool', { id: toolId })}
        />
      )}
      {!hidden && (
        <Button
          variant="outlined"
          label={t('listings.publicPage')}
          onPress={() => navigation.navigate('Product', { id })}
        />
      )}
    </>
  );
};

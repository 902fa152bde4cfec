import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { GradientDisc } from '../../components/GradientDisc';
import { ItemList } from '../../components/ItemList/ItemList';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ToolRow } from '../../components/stacks/ToolRow';
import { useTools } from '../../hooks/useTools';
import type { ScreenProps } from '../../types/routes';
import { useWebsiteAction } from '../shared/useWebsiteAction';

export const ToolsScreen: React.FC<ScreenProps<'Tools'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const newProductAction = useWebsiteAction('newProduct');
  const category = route.params?.category;
  const [initialCategory] = useState(category);
  const tools = useTools(category);

  // Kept in state, so that the chips stay while the next response loads.
  const [categories, setCategories] = useState<string[]>([]);
  if (tools.firstPage && tools.firstPage.categories !== categories) {
    setCategories(tools.firstPage.categories);
  }
  // `initialCategory` is listed first, so that its chip is in view.
  const names = [...new Set([undefined, initialCategory, ...categories])];

  return (
    <>
      <ScreenHeader back title={t('stacks.title')} />
      <ItemList
        read={tools}
        resetKey={category}
        keyOf={tool => tool.id}
        renderItem={tool => (
          <ToolRow
            tool={tool}
            onPress={id => navigation.push('Tool', { id })}
          />
        )}
        controls={
          names.length > 1 && (
            <FilterChips
              label={t('stacks.category')}
              choices={names.map(value => ({
                value,
                label: value ?? t('stacks.all'),
              }))}
              value={category}
              onChange={value => navigation.setParams({ category: value })}
            />
          )
        }
        header={
          !category && (
            <Card flush style={styles.reports}>
              <Row
                title={t('stacks.reports.title')}
                subtitle={t('stacks.reports.pitch')}
                leading={<GradientDisc icon="chart-simple" />}
                leadsTo="screen"
                onPress={() => navigation.navigate('StackReports')}
              />
            </Card>
          )
        }
        empty={{
          icon: 'layer-group',
          title: t('stacks.emptyTitle'),
          body: t('stacks.emptyBody'),
          action: newProductAction,
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  reports: { marginTop: space.xs, marginBottom: space.xxs },
});

import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DetailPage } from '../../components/DetailPage';
import { ProductRow } from '../../components/ProductRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { CostBands } from '../../components/stacks/CostBands';
import { PriceHistory } from '../../components/stacks/PriceHistory';
import { QuietCard } from '../../components/stacks/QuietCard';
import { ToolSkeleton } from '../../components/stacks/ToolSkeleton';
import { ToolStats } from '../../components/stacks/ToolStats';
import { ToolSwitches } from '../../components/stacks/ToolSwitches';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useOpenPage } from '../../hooks/useSummaries';
import { useTool } from '../../hooks/useTools';
import type { ScreenProps } from '../../types/routes';

// A longer name and category would crowd each other in the header.
const LETTERS_IN_HEADER = 24;

export const ToolScreen: React.FC<ScreenProps<'Tool'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation();
  const openProduct = useOpenPage('Product');
  const isNarrow = useIsNarrow();
  const read = useTool(route.params.id);
  const handleOpenTool = (id: string): void => navigation.push('Tool', { id });

  const { name = '', category = '' } = read.data ?? {};
  const fitsHeader = !isNarrow && (name + category).length <= LETTERS_IN_HEADER;
  const categoryChip = category !== '' && (
    <View style={styles.category}>
      <Chip
        label={category}
        aria-label={t('stacks.tool.allIn', { category })}
        onPress={() => navigation.push('Tools', { category })}
      />
    </View>
  );

  return (
    <>
      <ScreenHeader
        back
        title={name || t('stacks.tool.title')}
        actions={fitsHeader && categoryChip}
      />
      <DetailPage read={read} skeleton={<ToolSkeleton />}>
        {tool => (
          <>
            {!fitsHeader && categoryChip}
            <ToolStats tool={tool} />
            <ToolSwitches
              switches={tool.switches}
              onOpenTool={handleOpenTool}
            />
            <PriceHistory
              changes={tool.priceChanges}
              onOpenTool={handleOpenTool}
            />
            <CostBands bands={tool.costBands} />
            <Section
              title={t('stacks.tool.builtWith')}
              action={
                tool.productCount > tool.products.length && (
                  <Chip
                    label={t('common.seeAll')}
                    onPress={() =>
                      navigation.push('ToolProducts', { id: tool.id })
                    }
                  />
                )
              }>
              {tool.products.length === 0 ? (
                <QuietCard>{t('stacks.tool.unused')}</QuietCard>
              ) : (
                <RowGroup>
                  {tool.products.map(product => (
                    <ProductRow
                      key={product.id}
                      product={product}
                      onPress={openProduct}
                    />
                  ))}
                </RowGroup>
              )}
            </Section>
          </>
        )}
      </DetailPage>
    </>
  );
};

const styles = StyleSheet.create({ category: { alignItems: 'flex-start' } });

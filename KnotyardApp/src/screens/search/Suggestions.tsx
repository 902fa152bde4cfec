import React from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useRanking } from '../../hooks/useRankings';
import { useTools } from '../../hooks/useTools';
import { RankingRow } from '../discover/rankings/RankingRow';
import { ToolChips } from '../shared/ToolChips';

const PRODUCT_COUNT = 3;
const TOOL_COUNT = 8;

// Each section is optional content, so it renders nothing until it has data.

export const FastestGrowing: React.FC = () => {
  const { t } = useTranslation();
  const { data: entries } = useRanking({ metric: 'growth', minMrr: 0 });
  if (!entries?.length) {
    return null;
  }

  return (
    <Section title={t('search.fastestGrowing')}>
      <RowGroup>
        {entries.slice(0, PRODUCT_COUNT).map(entry => (
          <RankingRow key={entry.product.id} entry={entry} metric="growth" />
        ))}
      </RowGroup>
    </Section>
  );
};

export const PopularTools: React.FC = () => {
  const { t } = useTranslation();
  const { data: tools = [] } = useTools();
  return (
    <ToolChips
      title={t('search.popularTools')}
      tools={tools.slice(0, TOOL_COUNT)}
    />
  );
};

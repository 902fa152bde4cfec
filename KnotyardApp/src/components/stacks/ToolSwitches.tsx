import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SwitchFlows, ToolPage } from '@knotyard/contract/api/tools';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { Text } from '../Text';
import { UnderlineTabs } from '../UnderlineTabs';
import { SwitchBar } from './SwitchBar';

const DIRECTIONS = ['in', 'out'] as const;

interface ToolSwitchesProps {
  switches: ToolPage['switches'];
  onOpenTool: (id: string) => void;
}

export const ToolSwitches: React.FC<ToolSwitchesProps> = ({
  switches,
  onOpenTool,
}) => {
  const { t } = useTranslation();
  // It opens on the period and direction that have something to show.
  const [isRecent, setIsRecent] = useState(
    DIRECTIONS.some(way => switches.recent[way].total > 0),
  );
  const period = isRecent ? 'recent' : 'allTime';
  const flows = switches[period];
  const [direction, setDirection] = useState<keyof SwitchFlows>(
    flows.out.total > flows.in.total ? 'out' : 'in',
  );

  const { total, commonest } = flows[direction];
  const counts = commonest.map(({ count }) => count);
  const rest = counts.reduce((left, count) => left - count, total);

  return (
    <Section
      title={t('stacks.switches.title')}
      definition={t('stacks.switches.definition')}
      action={
        <Chip
          icon="sort"
          label={t(`stacks.switches.period.${period}`)}
          onPress={() => setIsRecent(!isRecent)}
        />
      }>
      <Card flush style={styles.card}>
        <UnderlineTabs
          label={t('stacks.switches.direction')}
          choices={DIRECTIONS.map(value => ({
            value,
            label: t(`stacks.switches.tab.${value}`, {
              total: flows[value].total,
            }),
          }))}
          value={direction}
          onChange={setDirection}
        />
        <View>
          {commonest.map(move => (
            <SwitchBar
              key={`${move.from.id} ${move.to.id}`}
              move={move}
              direction={direction}
              share={move.count / Math.max(...counts)}
              onOpenTool={onOpenTool}
            />
          ))}
        </View>
        {total === 0 && (
          <Text tone="muted">{t(`stacks.switches.none.${direction}`)}</Text>
        )}
        {rest > 0 && (
          <Text variant="caption" tone="muted">
            {t(`stacks.switches.rest.${direction}`, { total: rest })}
          </Text>
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingTop: space.xxs,
    paddingBottom: space.md,
    paddingHorizontal: space.md,
  },
});

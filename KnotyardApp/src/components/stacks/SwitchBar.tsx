import React from 'react';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { SwitchFlows, ToolSwitch } from '@knotyard/contract/api/tools';
import { radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import { formatMonth } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { Text } from '../Text';
import { ThinBar } from '../ThinBar';
import { Touchable } from '../Touchable';

const describeWhen = ({ month, count, countInMonth }: ToolSwitch): string => {
  if (countInMonth === count) {
    return formatMonth(month);
  }
  const word = countInMonth > count / 2 ? 'mostly' : 'peaked';
  return t(`stacks.switches.${word}`, { month: formatMonth(month) });
};

interface SwitchBarProps {
  move: ToolSwitch;
  direction: keyof SwitchFlows;
  /** Of the longest bar. */
  share: number;
  onOpenTool: (id: string) => void;
}

export const SwitchBar: React.FC<SwitchBarProps> = ({
  move,
  direction,
  share,
  onOpenTool,
}) => {
  const { id, name } = direction === 'in' ? move.from : move.to;
  return (
    <Touchable onPress={() => onOpenTool(id)} style={styles.bar}>
      <View style={layout.row}>
        <Text style={layout.fill}>
          {t(`stacks.switches.line.${direction}`, {
            name,
            when: describeWhen(move),
          })}
        </Text>
        <Text variant="label">{formatNumber(move.count)}</Text>
      </View>
      <ThinBar share={share} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: size.target,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});

import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { usePalette } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TINTS = {
  rising: 'risingTint',
  falling: 'fallingTint',
  link: 'linkTint',
  muted: 'well',
} as const;

interface PillProps {
  label: string;
  tone?: keyof typeof TINTS;
  icon?: IconName;
  /** What a screen reader says, where the icon carries part of the meaning. */
  spoken?: string;
}

export const Pill: React.FC<PillProps> = ({
  label,
  tone = 'muted',
  icon,
  spoken,
}) => {
  const colors = usePalette();
  return (
    <View
      {...(spoken && { accessible: true, role: 'img', 'aria-label': spoken })}
      style={[styles.pill, { backgroundColor: colors[TINTS[tone]] }]}>
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <Text variant="tag" tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.button,
  },
});

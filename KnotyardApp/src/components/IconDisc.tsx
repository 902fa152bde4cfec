import React from 'react';
import { StyleSheet, View } from 'react-native';
import { pastelFor } from '@knotyard/contract/pastelFor';
import { brand } from '@knotyard/contract/tokens';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  /** One of `brand.pastels`. */
  tint?: string;
}

export const IconDisc: React.FC<IconDiscProps> = ({
  icon,
  size = 36,
  tint = pastelFor(icon),
}) => (
  <View
    style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
    <Icon name={icon} size={size * 0.44} color={brand.ink} />
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});

import React from 'react';
import { StyleSheet, View } from 'react-native';
import { brand } from '@knotyard/contract/tokens';
import { pastelFor } from '../utils/pastelFor';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
}

export const IconDisc: React.FC<IconDiscProps> = ({ icon, size = 36 }) => (
  <View
    style={[
      styles.disc,
      { width: size, height: size, backgroundColor: pastelFor(icon) },
    ]}>
    <Icon name={icon} size={size * 0.44} color={brand.ink} />
  </View>
);

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});

import React from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@knotyard/contract/tokens';

export const RowDivider: React.FC = () => <Divider bold style={styles.inset} />;

const styles = StyleSheet.create({ inset: { marginHorizontal: space.md } });

import React from 'react';
import { View } from 'react-native';
import { themedStyles } from '../styles/theme';

interface UnreadDotProps {
  label: string;
}

export const UnreadDot: React.FC<UnreadDotProps> = ({ label }) => (
  <View accessible role="img" aria-label={label} style={useStyles().dot} />
);

const useStyles = themedStyles(colors => ({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.link },
}));

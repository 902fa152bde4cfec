import React from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import {
  type TextVariant,
  type Tone,
  typeStyle,
  usePalette,
} from '../styles/theme';

// Display sizes are large already, and doubled they would fit a word a line.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.4,
  section: 1.7,
  heading: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export const Text: React.FC<TextProps> = ({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...props
}) => {
  const colors = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[
        typeStyle(variant),
        { color: colors[tone] },
        centered ? styles.centered : styles.leftAligned,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Platforms differ in their default alignment of right-to-left text.
  leftAligned: { textAlign: 'left' },
});

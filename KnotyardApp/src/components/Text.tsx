import React, { createContext, useContext } from 'react';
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

// Text that doesn't scroll away must leave room for the content that does.
const MAX_PINNED_SCALE = 1.4;

/** True inside a header or banner that stays on screen. */
export const PinnedTextContext = createContext(false);

const getMaxScale = (
  variant: TextVariant,
  isPinned: boolean,
): number | undefined =>
  isPinned
    ? Math.min(MAX_SCALE[variant] ?? Infinity, MAX_PINNED_SCALE)
    : MAX_SCALE[variant];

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
  const isPinned = useContext(PinnedTextContext);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxScale(variant, isPinned)}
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

import React, { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { radius, size, space } from '@knotyard/contract/tokens';
import { themedStyles, typeStyle, usePalette } from '../styles/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: React.Ref<TextInput>;
}

export const TextField: React.FC<TextFieldProps> = ({
  label,
  hint,
  error,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  input: {
    ...typeStyle('reading'),
    // iOS sets one line of input off centre when it has a line height.
    lineHeight: undefined,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    color: colors.ink,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.focus,
    outlineColor: colors.focus,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.falling, outlineColor: colors.falling },
}));

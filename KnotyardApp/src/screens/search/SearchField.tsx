import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { palettes, radius, size, space } from '@knotyard/contract/tokens';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { themedStyles, typeStyle } from '../../styles/theme';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
}

export const SearchField: React.FC<SearchFieldProps> = ({
  value,
  onChange,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const handleClear = (): void => {
    onChange('');
    input.current?.focus();
  };

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnifying-glass" size={16} tone="muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('search.field')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palettes.light.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LENGTH.search}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit(value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value ? (
        <IconButton
          plain
          icon="circle-xmark"
          label={t('search.clear')}
          onPress={handleClear}
        />
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm + 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink },
  input: {
    ...typeStyle('reading'),
    // iOS sets one line of input off centre when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { countCodePoints } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { brand, size, space } from '@knotyard/contract/tokens';
import { GradientDisc } from '../../components/GradientDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDraft } from '../../hooks/useDrafts';
import { themedStyles, typeStyle, usePalette } from '../../styles/theme';

const MAX = MAX_LENGTH.message;
const COUNT_FROM = MAX * 0.9;

interface ComposerProps {
  conversationId: string;
}

/** Reads the draft itself, so that a keystroke renders nothing else. */
export const Composer: React.FC<ComposerProps> = ({ conversationId }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const draft = useDraft(conversationId);
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(draft.text.trim());
  const isTooLong = length > MAX;

  return (
    <View style={styles.tray}>
      {length >= COUNT_FROM && (
        <Text
          variant="tag"
          tone={isTooLong ? 'falling' : 'muted'}
          style={styles.length}>
          {t('inbox.length', { length, max: MAX })}
        </Text>
      )}
      <View
        style={[
          styles.pill,
          isFocused && styles.focused,
          isTooLong && styles.invalid,
        ]}>
        <TextInput
          multiline
          aria-label={t('inbox.message')}
          aria-invalid={isTooLong}
          placeholder={t('inbox.message')}
          placeholderTextColor={colors.muted}
          value={draft.text}
          onChangeText={draft.change}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <Touchable
          aria-label={t('inbox.send')}
          disabled={!draft.canSend}
          onPress={draft.send}
          style={styles.send}>
          <GradientDisc icon="arrow-up" />
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tray: { gap: space.xxs, paddingTop: space.xxs, paddingHorizontal: space.sm },
  length: { alignSelf: 'flex-end', marginRight: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 3,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: size.button / 2,
    backgroundColor: colors.card,
    boxShadow: brand.cardShadow,
  },
  focused: { borderColor: colors.focus },
  invalid: { borderColor: colors.falling },
  input: {
    ...typeStyle('reading'),
    flex: 1,
    minHeight: size.target,
    maxHeight: 140,
    paddingTop: 10,
    paddingBottom: 10,
    paddingHorizontal: space.sm + 2,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: { borderRadius: size.target / 2 },
}));

import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@knotyard/contract/tokens';
import { websitePaths } from '@knotyard/contract/website';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsSingleColumn } from '../../../components/useIsNarrow';
import { useWebsite } from '../../../hooks/useWebsite';

const DOCUMENTS = ['terms', 'privacy'] as const;

export const Consent: React.FC = () => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  const hasLargeText = useIsSingleColumn();
  return (
    <View style={[styles.line, styles.consent]}>
      <Text centered variant="caption" tone="muted">
        {t('signIn.consent')}
      </Text>
      <View style={[styles.line, !hasLargeText && styles.links]}>
        {DOCUMENTS.map((page, index) => (
          <React.Fragment key={page}>
            {index > 0 && (
              <Text variant="caption" tone="muted">
                {t('signIn.and')}
              </Text>
            )}
            <Touchable
              role="link"
              onPress={() => openWebsite(websitePaths[page])}
              style={styles.target}>
              <Text variant="caption" tone="muted" style={styles.link}>
                {t(`me.pages.${page}`)}
              </Text>
            </Touchable>
          </React.Fragment>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  consent: { marginBottom: -space.sm, paddingVertical: space.sm },
  // The links' touch targets overlap the padding, so wrapped lines stay close.
  links: { marginVertical: -space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    marginHorizontal: -2,
    paddingHorizontal: space.xxs + 1,
  },
  link: { textDecorationLine: 'underline' },
});

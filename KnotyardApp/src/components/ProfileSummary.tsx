import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Person, type Role } from '@knotyard/contract/api/people';
import { brand, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Logo } from './Logo';
import { Pill } from './Pill';
import { Text } from './Text';

interface ProfileSummaryProps {
  person: Person;
  role?: Role;
  knots?: number;
}

/** A person's avatar, name and badges, for use inside a `Masthead`. */
export const ProfileSummary: React.FC<ProfileSummaryProps> = ({
  person: { displayName, handle, avatarUrl },
  role,
  knots,
}) => {
  const { t } = useTranslation('translation', { keyPrefix: 'community' });
  return (
    <View style={styles.summary}>
      <View style={styles.avatarBorder}>
        <Logo round size={64} name={displayName} url={avatarUrl} />
      </View>
      <View style={styles.details}>
        <Text
          role="heading"
          variant="section"
          numberOfLines={2}
          style={styles.line}>
          {displayName}
        </Text>
        <Text numberOfLines={1} style={styles.line}>
          {t('handle', { handle })}
        </Text>
        <View style={[layout.wrap, styles.badges]}>
          {role && (
            <Pill
              icon={role === 'founder' ? undefined : 'circle-check'}
              label={t(`founder.role.${role}`)}
            />
          )}
          {knots !== undefined && (
            <Pill icon="anchor" label={t('knots.count', { count: knots })} />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  avatarBorder: {
    padding: 3,
    borderRadius: '50%',
    backgroundColor: brand.white,
  },
  // `flex-start` keeps a right-to-left name next to the avatar.
  details: { flex: 1, alignItems: 'flex-start' },
  line: { maxWidth: '100%' },
  // `minHeight` prevents a layout shift when `role` loads.
  badges: { alignSelf: 'stretch', minHeight: 20, marginTop: space.xxs },
});

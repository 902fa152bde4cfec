import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '@knotyard/contract/api/people';
import { brand, space } from '@knotyard/contract/tokens';
import { Logo } from '../../../components/Logo';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { layout } from '../../../styles/layout';

interface ViewerSummaryProps {
  user: User;
}

export const ViewerSummary: React.FC<ViewerSummaryProps> = ({
  user: { displayName, handle, avatarUrl, knots, role },
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.ring}>
        <Logo round size={64} name={displayName} url={avatarUrl} />
      </View>
      <View style={layout.fill}>
        <Text variant="section" numberOfLines={1}>
          {displayName}
        </Text>
        <Text numberOfLines={1}>{t('me.handle', { handle })}</Text>
        <View style={[layout.wrap, styles.standing]}>
          <Pill icon="anchor" label={t('me.knots', { count: knots })} />
          <Pill label={t(`me.roles.${role}`)} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ring: { padding: 3, borderRadius: '50%', backgroundColor: brand.white },
  standing: { marginTop: space.xxs },
});

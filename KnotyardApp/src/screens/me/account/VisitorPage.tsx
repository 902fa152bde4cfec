import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GradientDisc } from '../../../components/GradientDisc';
import { Masthead } from '../../../components/Masthead';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';
import { Consent } from '../signIn/Consent';
import { ProviderButtons } from '../signIn/ProviderButtons';
import { AboutSection } from './AboutSection';

export const VisitorPage: React.FC = () => {
  const { t } = useTranslation();
  const { requestSignIn } = useSession();
  return (
    <>
      <Masthead title={t('tabs.Me')} />
      <ScrollView contentContainerStyle={styles.page}>
        <Card style={styles.card}>
          <View style={styles.invitation}>
            <GradientDisc icon="anchor" />
            <Text centered role="heading" aria-level={2} variant="section">
              {t('me.promptTitle')}
            </Text>
            <Text centered tone="muted">
              {t('me.promptBody')}
            </Text>
          </View>
          <Button label={t('signIn.withEmail')} onPress={requestSignIn} />
          <ProviderButtons />
          <Consent />
        </Card>
        <AboutSection />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  page: { gap: space.sm, padding: space.gutter, paddingTop: space.xs },
  card: { gap: space.sm, paddingBottom: space.xxs },
  invitation: { alignItems: 'center', gap: space.xs, padding: space.xxs },
});

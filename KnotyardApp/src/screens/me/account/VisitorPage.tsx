import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Masthead } from '../../../components/Masthead';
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
        <EmptyState
          icon={<BrandMark size={56} />}
          title={t('me.promptTitle')}
          body={t('me.promptBody')}>
          <Button label={t('signIn.withEmail')} onPress={requestSignIn} />
          <ProviderButtons />
          <Consent />
        </EmptyState>
        <AboutSection />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  page: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
});

import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';

export const SignOutButton: React.FC = () => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const handleClose = (): void => setIsAsking(false);

  return (
    <>
      <Button
        variant="outlined"
        icon="right-from-bracket"
        label={t('me.signOut')}
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      <Sheet
        visible={isAsking}
        title={t('me.signOutTitle')}
        onClose={handleClose}>
        <Text tone="muted">{t('me.signOutBody')}</Text>
        <Button
          variant="danger"
          label={t('me.confirmSignOut')}
          onPress={signOut}
        />
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={handleClose}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ button: { marginTop: space.xs } });

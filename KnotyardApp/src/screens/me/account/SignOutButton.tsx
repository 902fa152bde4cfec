import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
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
      <ConfirmSheet
        visible={isAsking}
        title={t('me.signOutTitle')}
        body={t('me.signOutBody')}
        onClose={handleClose}>
        <Button
          variant="danger"
          label={t('me.confirmSignOut')}
          onPress={signOut}
        />
      </ConfirmSheet>
    </>
  );
};

const styles = StyleSheet.create({ button: { marginTop: space.xs } });

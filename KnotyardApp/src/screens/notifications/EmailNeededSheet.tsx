import React from 'react';
import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useWebsite } from '../../hooks/useWebsite';

interface EmailNeededSheetProps {
  visible: boolean;
  onClose: () => void;
}

export const EmailNeededSheet: React.FC<EmailNeededSheetProps> = ({
  visible,
  onClose,
}) => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();

  return (
    <ConfirmSheet
      visible={visible}
      title={t('notifications.emailNeededTitle')}
      body={t('notifications.emailNeededBody')}
      onClose={onClose}>
      <Button
        label={t('notifications.openSecurity')}
        onPress={() => openWebsite(websitePaths.security).then(onClose)}
      />
    </ConfirmSheet>
  );
};

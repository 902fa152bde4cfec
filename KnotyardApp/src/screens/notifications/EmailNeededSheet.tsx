import React from 'react';
import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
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
    <Sheet
      visible={visible}
      title={t('notifications.emailNeededTitle')}
      onClose={onClose}>
      <Text tone="muted">{t('notifications.emailNeededBody')}</Text>
      <Button
        label={t('notifications.openSecurity')}
        onPress={() => openWebsite(websitePaths.security).then(onClose)}
      />
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
};

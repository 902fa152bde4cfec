import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  body: string;
  onClose: () => void;
  /** The confirming `Button`. */
  children: React.ReactNode;
}

export const ConfirmSheet: React.FC<ConfirmSheetProps> = ({
  body,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text variant="reading" tone="muted">
        {body}
      </Text>
      {children}
      <Button
        variant="outlined"
        label={t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
};

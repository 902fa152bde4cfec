import React from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useWebsite } from '../../hooks/useWebsite';

interface ShareButtonProps {
  title: string;
  /** One of `sharedPaths`. */
  path: string;
}

export const ShareButton: React.FC<ShareButtonProps> = ({ title, path }) => {
  const { t } = useTranslation();
  const { sharePage } = useWebsite();
  return (
    <IconButton
      icon="arrow-up-from-bracket"
      label={t('common.share')}
      onPress={() => sharePage(title, path)}
    />
  );
};

import React from 'react';
import { useTranslation } from 'react-i18next';
import { Masthead } from '../../components/Masthead';

export const InboxScreen: React.FC = () => {
  const { t } = useTranslation();
  return <Masthead title={t('tabs.Inbox')} />;
};

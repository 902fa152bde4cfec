import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

export const useFileReport = (): Write<'fileReport'> => {
  const { t } = useTranslation();
  const showToast = useToast();
  return useWrite('fileReport', {
    quiet: true,
    refreshes: ['listConversations', 'listMessages'],
    onSuccess: () => showToast(t('reports.sent')),
  });
};

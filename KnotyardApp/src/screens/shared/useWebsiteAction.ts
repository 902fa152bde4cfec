import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import type { websiteActions } from '../../config/strings/common';
import { useWebsite } from '../../hooks/useWebsite';

interface WebsiteAction {
  label: string;
  onPress: () => void;
}

/** The label and press handler of a control that opens `websitePaths[page]`. */
export const useWebsiteAction = (
  page: keyof typeof websiteActions,
): WebsiteAction => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  return {
    label: t(`websiteActions.${page}`),
    onPress: () => openWebsite(websitePaths[page]),
  };
};

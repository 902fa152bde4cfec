import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/Menu/MenuPopover';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useViewerId } from '../../hooks/useSession';
import { useWebsite } from '../../hooks/useWebsite';

/** What a menu offers the author of the writing at a website `path`. */
export const useAuthorItems = (): ((
  authorId: string,
  path: string,
) => MenuItem[]) => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  const viewerId = useViewerId();
  const disabled = useIsOffline();
  const label = t('community.manage');

  return (authorId, path) =>
    authorId === viewerId
      ? [{ icon: 'pen', label, disabled, onPress: () => openWebsite(path) }]
      : [];
};

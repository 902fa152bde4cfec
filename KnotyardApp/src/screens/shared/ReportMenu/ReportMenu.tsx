import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@knotyard/contract/api/people';
import type { ReportTarget } from '@knotyard/contract/api/reports';
import { Menu } from '../../../components/Menu/Menu';
import type { MenuItem } from '../../../components/Menu/MenuPopover';
import { useBlockedIds, useUnblock } from '../../../hooks/useBlocks';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession, useViewerId } from '../../../hooks/useSession';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface ReportMenuProps extends ReportTarget {
  /** What the menu is for, as a screen reader says it. */
  name: string;
  /** Whoever is behind the target. Adds Block or Unblock. */
  person?: Person;
  /** In place of `person`, where Block isn't offered. */
  ownerId?: string;
  /** Entries above Report, and all that the viewer's own things get. */
  items?: MenuItem[];
  plain?: boolean;
  onBlocked?: () => void;
}

export const ReportMenu: React.FC<ReportMenuProps> = ({
  targetType,
  targetId,
  name,
  person,
  ownerId = person?.id,
  items = [],
  plain,
  onBlocked,
}) => {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { requestSignIn } = useSession();
  const isOffline = useIsOffline();
  const blockedIds = useBlockedIds();
  const unblock = useUnblock();
  // Copies, because a list may recycle this row while its sheet is open.
  const [report, setReport] = useState<{
    target: ReportTarget;
    visible: boolean;
  }>();
  const [blocking, setBlocking] = useState<Person>();

  const onceSignedIn = (reason: string, open: () => void) => (): void =>
    viewerId
      ? open()
      : requestSignIn({ reason, onSignedIn: id => id !== ownerId && open() });

  const reportItem: MenuItem = {
    icon: 'flag',
    label: t(`reports.report.${targetType}`),
    disabled: isOffline,
    onPress: onceSignedIn(t('reports.signInToReport'), () =>
      setReport({ target: { targetType, targetId }, visible: true }),
    ),
  };

  const blockItem = (other: Person): MenuItem =>
    blockedIds.has(other.id)
      ? {
          icon: 'user-check',
          label: t('reports.unblockNamed', { name: other.displayName }),
          disabled: unblock.disabled,
          onPress: () => unblock.mutate({ blockedId: other.id }),
        }
      : {
          icon: 'ban',
          label: t('reports.blockNamed', { name: other.displayName }),
          danger: true,
          disabled: isOffline,
          onPress: onceSignedIn(
            t('reports.signInToBlock', { name: other.displayName }),
            () => setBlocking(other),
          ),
        };

  const entries =
    ownerId === viewerId
      ? items
      : [...items, reportItem, ...(person ? [blockItem(person)] : [])];

  return (
    <>
      {entries.length > 0 && (
        <Menu
          label={t('reports.menu', { name })}
          items={entries}
          plain={plain}
        />
      )}
      {report && (
        <ReportSheet
          key={report.target.targetId}
          {...report}
          onClose={() => setReport({ ...report, visible: false })}
          onSent={() => setReport(undefined)}
        />
      )}
      {blocking && (
        <BlockSheet
          person={blocking}
          onClose={() => setBlocking(undefined)}
          onBlocked={onBlocked}
        />
      )}
    </>
  );
};

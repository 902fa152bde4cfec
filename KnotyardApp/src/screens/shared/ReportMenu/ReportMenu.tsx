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

interface ReportSheetState {
  target: ReportTarget;
  /** The account that opened the sheet. No other may see its note. */
  reporterId: string;
  visible: boolean;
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
  const { requireSignIn } = useSession();
  const isOffline = useIsOffline();
  const blockedIds = useBlockedIds();
  const unblock = useUnblock();
  // Copies, because a list may recycle this row while its sheet is open.
  const [report, setReport] = useState<ReportSheetState>();
  const [personToBlock, setPersonToBlock] = useState<Person>();

  const createSignedInHandler =
    (reason: string, openSheet: (userId: string) => void) => (): void =>
      requireSignIn({
        reason,
        onSignedIn: userId => {
          if (userId !== ownerId) {
            openSheet(userId);
          }
        },
      });

  const reportItem: MenuItem = {
    icon: 'flag',
    label: t(`reports.report.${targetType}`),
    disabled: isOffline,
    onPress: createSignedInHandler(t('reports.signInToReport'), reporterId =>
      setReport({
        target: { targetType, targetId },
        reporterId,
        visible: true,
      }),
    ),
  };

  const createBlockItem = (other: Person): MenuItem =>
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
          onPress: createSignedInHandler(
            t('reports.signInToBlock', { name: other.displayName }),
            () => setPersonToBlock(other),
          ),
        };

  const entries =
    ownerId === viewerId
      ? items
      : [...items, reportItem, ...(person ? [createBlockItem(person)] : [])];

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
          key={`${report.reporterId} ${report.target.targetId}`}
          target={report.target}
          visible={report.visible && report.reporterId === viewerId}
          onClose={() => setReport({ ...report, visible: false })}
          onSent={() => setReport(undefined)}
        />
      )}
      {personToBlock && (
        <BlockSheet
          person={personToBlock}
          onClose={() => setPersonToBlock(undefined)}
          onBlocked={onBlocked}
        />
      )}
    </>
  );
};

import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@knotyard/contract/api/people';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useBlock } from '../../../hooks/useBlocks';

interface BlockSheetProps {
  person: Person;
  onClose: () => void;
  onBlocked?: () => void;
}

export const BlockSheet: React.FC<BlockSheetProps> = ({
  person,
  onClose,
  onBlocked,
}) => {
  const { t } = useTranslation();
  const block = useBlock(() => {
    onClose();
    onBlocked?.();
  });

  return (
    <ConfirmSheet
      visible
      title={t('reports.blockTitle', { name: person.displayName })}
      body={t('reports.blockBody')}
      onClose={onClose}>
      <Button
        variant="danger"
        label={t('reports.block')}
        loading={block.isPending}
        disabled={block.disabled}
        onPress={() => block.mutate({ blockedId: person.id })}
      />
    </ConfirmSheet>
  );
};

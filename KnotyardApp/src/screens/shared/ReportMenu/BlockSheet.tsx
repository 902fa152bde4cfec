import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@knotyard/contract/api/people';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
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
    <Sheet
      visible
      title={t('reports.blockTitle', { name: person.displayName })}
      onClose={onClose}>
      <Text variant="reading" tone="muted">
        {t('reports.blockBody')}
      </Text>
      <Button
        variant="danger"
        label={t('reports.block')}
        loading={block.isPending}
        disabled={block.disabled}
        onPress={() => block.mutate({ blockedId: person.id })}
      />
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
};

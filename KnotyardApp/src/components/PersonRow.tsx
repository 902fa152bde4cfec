import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@knotyard/contract/api/people';
import { Logo } from './Logo';
import { Row, type RowProps } from './Row';

interface PersonRowProps extends Partial<RowProps> {
  person: Person;
}

/** Avatar, name and handle; any of `Row`'s props overrides its default. */
export const PersonRow: React.FC<PersonRowProps> = ({
  person: { displayName, handle, avatarUrl },
  ...rowProps
}) => {
  const { t } = useTranslation();
  return (
    <Row
      title={displayName}
      subtitle={t('community.handle', { handle })}
      subtitleLines={rowProps.subtitle ? undefined : 1}
      leading={<Logo round name={displayName} url={avatarUrl} />}
      {...rowProps}
    />
  );
};

import React from 'react';
import { useTranslation } from 'react-i18next';
import { websitePaths } from '@knotyard/contract/website';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Row';
import { useWebsite } from '../../../hooks/useWebsite';

const ICONS = {
  security: 'shield-halved',
  revenueSources: 'coins',
  investing: 'seedling',
  exportData: 'download',
  deleteAccount: 'trash',
  terms: 'file-lines',
  privacy: 'lock',
  contact: 'life-ring',
} as const;

interface WebsiteRowProps {
  page: keyof typeof ICONS;
  subtitle?: string;
}

export const WebsiteRow: React.FC<WebsiteRowProps> = ({ page, subtitle }) => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  return (
    <Row
      title={t(`me.pages.${page}`)}
      subtitle={subtitle}
      subtitleLines={1}
      leading={<IconDisc icon={ICONS[page]} />}
      leadsTo="website"
      onPress={() => openWebsite(websitePaths[page])}
    />
  );
};

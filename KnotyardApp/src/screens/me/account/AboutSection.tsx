import React from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { WebsiteRow } from './WebsiteRow';

export const AboutSection: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Section title={t('me.about')}>
      <RowGroup>
        <WebsiteRow page="terms" />
        <WebsiteRow page="privacy" />
        <WebsiteRow page="contact" />
      </RowGroup>
    </Section>
  );
};

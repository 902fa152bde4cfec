import type React from 'react';
import { paths } from '../paths';
import { Page } from './Page';
import { Tabs } from './Tabs';

const TABS = {
  Profile: paths.profile,
  Revenue: paths.revenueSources,
  Security: paths.security,
};

interface SettingsPageProps {
  title: string;
  lead: string;
  children: React.ReactNode;
}

export const SettingsPage: React.FC<SettingsPageProps> = ({
  children,
  ...heading
}) => (
  <Page {...heading}>
    <Tabs label="Settings" tabs={TABS} />
    {children}
  </Page>
);

import { faMobileScreen } from '@fortawesome/free-solid-svg-icons';
import { appLink } from '@knotyard/contract/website';
import type React from 'react';
import { Icon } from './Icon';

interface OpenInAppProps {
  path: string;
}

export const OpenInApp: React.FC<OpenInAppProps> = ({ path }) => (
  <a className="chip" href={appLink(path)}>
    <Icon of={faMobileScreen} />
    Open in the app
  </a>
);

import {
  faCircleCheck,
  faComments,
  faLayerGroup,
} from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { IconRows } from '../../components/Rows';
import { Section } from '../../components/Section';

const FEATURES = [
  {
    icon: faCircleCheck,
    title: 'Verified rankings',
    detail:
      'MRR, growth and efficiency, from billing sources and never typed in.',
  },
  {
    icon: faLayerGroup,
    title: 'Real stacks',
    detail:
      'Which tools founders use, what they switch to, and when prices move.',
  },
  {
    icon: faComments,
    title: 'People who build',
    detail: 'Threads, articles, investors, and jobs that always show the pay.',
  },
];

export const AppFeatures: React.FC = () => (
  <Section title="More in the app" hint="Browsing needs no account.">
    <IconRows items={FEATURES} />
  </Section>
);

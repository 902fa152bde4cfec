import type { Person } from '@knotyard/contract/api/people';
import type React from 'react';
import { paths } from '../paths';
import { Avatar } from './Picture';

interface BylineProps {
  author: Person;
  detail: string;
}

export const Byline: React.FC<BylineProps> = ({ author, detail }) => (
  <a className="byline" href={paths.founder(author.id)}>
    <Avatar of={author} />
    <span>
      <bdi>{author.displayName}</bdi> <span className="caption">{detail}</span>
    </span>
  </a>
);

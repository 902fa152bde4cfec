import { faUserSlash } from '@fortawesome/free-solid-svg-icons';
import type { Person } from '@knotyard/contract/api/people';
import type React from 'react';
import { IconDisc } from '../../components/Icon';
import { Avatar } from '../../components/Picture';
import { Row } from '../../components/Rows';
import { Writing } from '../../components/Writing';
import { operatorPaths } from './operatorPaths';
import { nameOf } from './wording';

interface PersonRowProps {
  person: Person | null;
  tag?: React.ReactNode;
  detail: string;
  /** What they wrote. The row is then no link, so that it can be selected. */
  words?: string | null;
}

export const PersonRow: React.FC<PersonRowProps> = ({
  person,
  words,
  ...row
}) => (
  <Row
    {...row}
    picture={person ? <Avatar of={person} /> : <IconDisc of={faUserSlash} />}
    title={nameOf(person)}
    href={person && !words ? operatorPaths.person(person.id) : undefined}>
    {words ? <Writing text={words} /> : undefined}
  </Row>
);

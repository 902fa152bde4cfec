import { faUserSlash } from '@fortawesome/free-solid-svg-icons';
import type { Person } from '@knotyard/contract/api/people';
import type React from 'react';
import { IconDisc } from '../../components/Icon';
import { Avatar } from '../../components/Picture';
import { Row } from '../../components/Rows';
import { Writing } from '../../components/Writing';
import { operatorPaths } from './operatorPaths';
import { getDisplayName } from './labels';

interface PersonRowProps {
  person: Person | null;
  tag?: React.ReactNode;
  detail: React.ReactNode;
  /** Text by `person`. It disables the row link, so the text is selectable. */
  body?: string | null;
}

export const PersonRow: React.FC<PersonRowProps> = ({
  person,
  body,
  ...row
}) => (
  <Row
    {...row}
    picture={person ? <Avatar of={person} /> : <IconDisc of={faUserSlash} />}
    title={getDisplayName(person)}
    href={person && !body ? operatorPaths.person(person.id) : undefined}>
    {body ? <Writing text={body} /> : undefined}
  </Row>
);

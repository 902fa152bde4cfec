import { faClipboardList } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import type { RecordEntry } from '../../../services/moderation/record';
import { Empty } from '../../components/Empty';
import { IconDisc } from '../../components/Icon';
import { Row, Rows } from '../../components/Rows';
import { operatorPaths } from './operatorPaths';
import { SUBJECTS, writeMoment } from './wording';

const VERBS: Record<RecordEntry['action'], string> = {
  review: 'Reviewed reported',
  read: 'Read reported',
  remove: 'Removed',
  restore: 'Restored',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  approve: 'Approved',
  decline: 'Declined',
  save: 'Saved',
  delete: 'Deleted',
};

const pageAbout = ({
  subjectType,
  subjectId,
  personId,
}: RecordEntry): string | null => {
  switch (subjectType) {
    case 'tool':
    case 'price':
      return subjectId && operatorPaths.tool(subjectId);
    case 'person':
    case 'conversation':
    case 'investor':
    case 'bar':
      return personId && operatorPaths.person(personId);
    default:
      return subjectId && operatorPaths.content(subjectType, subjectId);
  }
};

interface RecordRowsProps {
  entries: RecordEntry[];
}

export const RecordRows: React.FC<RecordRowsProps> = ({ entries }) => (
  <Rows
    empty={
      <Empty
        icon={faClipboardList}
        title="Nothing on record"
        detail="Each thing that an operator does is listed here."
      />
    }>
    {entries.map(entry => (
      <Row
        key={entry.id}
        picture={<IconDisc of={SUBJECTS[entry.subjectType].icon} />}
        title={`${VERBS[entry.action]} ${SUBJECTS[entry.subjectType].noun}`}
        href={pageAbout(entry) ?? undefined}
        detail={
          <>
            {entry.subject && <p dir="auto">{entry.subject}</p>}
            {entry.note && <q dir="auto">{entry.note}</q>}
            <p className="caption">
              {entry.operatorEmail} · {writeMoment(entry.createdAt)}
            </p>
          </>
        }
      />
    ))}
  </Rows>
);

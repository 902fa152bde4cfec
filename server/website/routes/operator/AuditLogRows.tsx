import { faClipboardList } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import type { AuditLogEntry } from '../../../services/moderation/auditLog';
import { Empty } from '../../components/Empty';
import { IconDisc } from '../../components/Icon';
import { Row, Rows } from '../../components/Rows';
import { operatorPaths } from './operatorPaths';
import { SUBJECTS, formatTimestamp } from './labels';

const VERBS: Record<AuditLogEntry['action'], string> = {
  review: 'Reviewed reported',
  read: 'Read reported',
  remove: 'Removed',
  restore: 'Restored',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
  approve: 'Approved',
  decline: 'Declined',
  create: 'Added',
  update: 'Edited',
  delete: 'Deleted',
};

const getSubjectPath = ({
  subjectType,
  subjectId,
  personId,
}: AuditLogEntry): string | null => {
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

interface AuditLogRowsProps {
  entries: AuditLogEntry[];
}

export const AuditLogRows: React.FC<AuditLogRowsProps> = ({ entries }) => (
  <Rows
    empty={
      <Empty
        icon={faClipboardList}
        title="No actions yet"
        detail="Each thing that an operator does is listed here."
      />
    }>
    {entries.map(entry => (
      <Row
        key={entry.id}
        picture={<IconDisc of={SUBJECTS[entry.subjectType].icon} />}
        title={`${VERBS[entry.action]} ${SUBJECTS[entry.subjectType].noun}`}
        href={getSubjectPath(entry) ?? undefined}
        detail={
          <>
            {entry.subject && <p dir="auto">{entry.subject}</p>}
            {entry.note && <q dir="auto">{entry.note}</q>}
            <p className="caption">{entry.operatorEmail}</p>
            <p className="caption">{formatTimestamp(entry.createdAt)}</p>
          </>
        }
      />
    ))}
  </Rows>
);

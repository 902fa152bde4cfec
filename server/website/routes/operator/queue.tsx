import { faCheck } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';
import {
  type CaseSummary,
  listCases,
} from '../../../services/moderation/queue';
import { Empty } from '../../components/Empty';
import { IconDisc } from '../../components/Icon';
import { MoreLink } from '../../components/MoreLink';
import { Row, Rows } from '../../components/Rows';
import { Tag } from '../../components/Tag';
import { writeAgo } from '../../format';
import { page } from '../../kit/route';
import { Filters } from './Filters';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { getSubjectLabel, getDisplayName, REASONS, SUBJECTS } from './labels';

const EMPTY = {
  open: {
    title: 'Nothing is waiting',
    detail: 'What people report in the app lands here, oldest first.',
  },
  reviewed: {
    title: 'Nothing reviewed yet',
    detail: 'A report moves here once you mark it reviewed.',
  },
};

const renderCaseRow = (report: CaseSummary, now: Date): ReactElement => {
  const { id, targetType, title, accused, reason, reportCount } = report;
  const author = title && (
    <>
      {' '}
      by <bdi>{getDisplayName(accused)}</bdi>
    </>
  );
  return (
    <Row
      key={id}
      picture={<IconDisc of={SUBJECTS[targetType].icon} />}
      title={title ?? getDisplayName(accused)}
      href={operatorPaths.report(id)}
      tag={
        <Tag tone={reason === 'abuse' ? 'bad' : 'kind'}>
          {REASONS[reason]}
          {reportCount > 1 && ` · ${reportCount} reports`}
        </Tag>
      }
      detail={
        <>
          {getSubjectLabel(targetType)}
          {author} · {writeAgo(new Date(report.createdAt), now)}
        </>
      }
    />
  );
};

export const queueRoutes = [
  page({
    path: operatorPaths.queue,
    access: 'operator',
    show: async ({ context, query }) => {
      const status = query.show === 'reviewed' ? 'reviewed' : 'open';
      const { items, nextCursor } = await listCases(
        context,
        status,
        query.cursor,
      );
      return (
        <OperatorPage
          title="Reports"
          lead="What people have asked you to look at.">
          <div className="stack">
            <Filters
              options={{ open: 'Open', reviewed: 'Reviewed' }}
              selected={status}
            />
            <Rows empty={<Empty icon={faCheck} {...EMPTY[status]} />}>
              {items.map(report => renderCaseRow(report, context.clock()))}
            </Rows>
            <MoreLink cursor={nextCursor} />
          </div>
        </OperatorPage>
      );
    },
  }),
];

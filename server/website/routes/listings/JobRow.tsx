import type React from 'react';
import type { OwnJob } from '../../../services/directory/jobs';
import { Logo } from '../../components/Picture';
import { Row } from '../../components/Rows';
import { Tag } from '../../components/Tag';
import { formatPay, writeDay } from '../../format';
import { paths } from '../../paths';

interface JobRowProps {
  job: OwnJob;
}

export const JobRow: React.FC<JobRowProps> = ({ job }) => {
  const tags = {
    open: <Tag tone="good">Open until {writeDay(job.lapsesAt)}</Tag>,
    lapsed: <Tag>Lapsed</Tag>,
    hidden: <Tag tone="bad">Hidden</Tag>,
  };
  return (
    <Row
      picture={<Logo of={job.company} />}
      title={job.title}
      href={paths.editJob(job.id)}
      detail={
        <>
          <p>{formatPay(job)}</p>
          {tags[job.state]}
        </>
      }
    />
  );
};

import type React from 'react';
import type { Case } from '../../../services/moderation/queue';
import { Callout } from '../../components/Callout';
import { Empty } from '../../components/Empty';
import { ContentCard } from './ContentCard';
import { operatorPaths } from './operatorPaths';
import { SUBJECTS } from './labels';

interface ReportedItemProps {
  report: Case;
}

/** The current state of the report's target. */
export const ReportedItem: React.FC<ReportedItemProps> = ({
  report: { content, targetType, targetId, status },
}) => {
  const { noun, icon } = SUBJECTS[targetType];
  if (targetType === 'person') {
    return null;
  }
  if (targetType !== 'conversation') {
    return content ? (
      <ContentCard content={content} />
    ) : (
      <Callout>This {noun} has since been deleted.</Callout>
    );
  }
  return status === 'open' ? (
    <Empty
      icon={icon}
      title="These messages are private"
      detail="You can read them while this report is open. Each reading goes in the audit log.">
      <a
        className="button outlined"
        href={operatorPaths.conversation(targetId)}>
        Read the conversation
      </a>
    </Empty>
  ) : (
    <Callout>
      This report is reviewed, so it no longer opens the conversation.
    </Callout>
  );
};

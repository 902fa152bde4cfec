import React from 'react';
import { ProductRow } from '../../../components/ProductRow';
import { Row } from '../../../components/Row';
import { ThreadRow } from '../../../components/ThreadRow';
import type { Work } from '../../../hooks/useFounders';
import { useOpenPage } from '../../../hooks/useSummaries';
import { describeArticle } from '../describeArticle';

interface WorkRowProps {
  work: Work;
}

export const WorkRow: React.FC<WorkRowProps> = ({ work }) => {
  const openProduct = useOpenPage('Product');
  const openThread = useOpenPage('Thread');
  const openArticle = useOpenPage('Article');

  if ('tagline' in work) {
    return <ProductRow product={work} onPress={openProduct} />;
  }
  if ('replyCount' in work) {
    return <ThreadRow thread={work} onPress={openThread} />;
  }
  return (
    <Row
      title={work.title}
      subtitle={describeArticle(work)}
      leadsTo="screen"
      onPress={() => openArticle(work)}
    />
  );
};

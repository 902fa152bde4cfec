import React from 'react';
import { ProductRow } from '../../../components/ProductRow';
import { ThreadRow } from '../../../components/ThreadRow';
import type { Work } from '../../../hooks/useFounders';
import { useOpenPage } from '../../../hooks/useSummaries';
import { ArticleRow } from './ArticleRow';

interface WorkRowProps {
  work: Work;
}

export const WorkRow: React.FC<WorkRowProps> = ({ work }) => {
  const openProduct = useOpenPage('Product');
  const openThread = useOpenPage('Thread');

  if ('tagline' in work) {
    return <ProductRow product={work} onPress={openProduct} />;
  }
  if ('replyCount' in work) {
    return <ThreadRow thread={work} onPress={openThread} />;
  }
  return <ArticleRow article={work} />;
};

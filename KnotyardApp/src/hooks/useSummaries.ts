import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import type { Article } from '@knotyard/contract/api/articles';
import type { Person } from '@knotyard/contract/api/people';
import type { ProductSummary } from '@knotyard/contract/api/products';
import type { Thread } from '@knotyard/contract/api/threads';
import type { Read } from '../types/reads';

/** What a row already knows of the page that it opens. */
interface Summaries {
  Article: Article;
  Founder: Person;
  Product: ProductSummary;
  Thread: Thread;
}

const summaryKey = (screen: keyof Summaries, id: string): QueryKey => [
  'summary',
  screen,
  id,
];

/** Opens a record's page, whose heading then shows at once from the summary. */
export const useOpenPage = <Screen extends keyof Summaries>(
  screen: Screen,
): ((summary: Summaries[Screen]) => void) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    summary => {
      queryClient.setQueryData(summaryKey(screen, summary.id), summary);
      navigation.navigate(screen as keyof Summaries, { id: summary.id });
    },
    [navigation, queryClient, screen],
  );
};

/** The page's own answer, or until it comes, the row that opened the page. */
export const useSummary = <Screen extends keyof Summaries>(
  screen: Screen,
  id: string,
  read: Read<Summaries[Screen]>,
): Summaries[Screen] | undefined => {
  const fromRow = useQueryClient().getQueryData<Summaries[Screen]>(
    summaryKey(screen, id),
  );
  return read.isGone ? undefined : (read.data ?? fromRow);
};

import type { InfiniteData } from '@tanstack/react-query';

export const firstPages = (
  { pages, pageParams }: InfiniteData<unknown>,
  count: number,
): InfiniteData<unknown> => ({
  pages: pages.slice(0, count),
  pageParams: pageParams.slice(0, count),
});

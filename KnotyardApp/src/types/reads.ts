/** Server data as a screen needs it: the answer, or why there is none. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  /** It doesn't exist, or isn't the viewer's to see. */
  isGone: boolean;
  isOffline: boolean;
  /**
   * When `data` came from the server, in epoch milliseconds; 0 if never. Not a
   * value, so that a refetch that changes nothing else causes no render.
   */
  getFetchedAt: () => number;
  /** Fetches again, past every cache. */
  refresh: () => Promise<void>;
}

export interface Paging {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Why the next page didn't come. */
  moreError: Error | null;
  loadMore: () => void;
}

export type ListRead<Item> = Read<readonly Item[]> & Partial<Paging>;

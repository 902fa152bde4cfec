export const useInboxBadge = (): number => 0;

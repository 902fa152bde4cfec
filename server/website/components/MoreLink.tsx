import type React from 'react';
import { useFrame } from '../kit/frame';

interface MoreLinkProps {
  cursor: string | null;
  /** The query parameter, where a page has more than one list. */
  name?: string;
  label?: string;
}

/** Leads to the next page of a list, if there is one. */
export const MoreLink: React.FC<MoreLinkProps> = ({
  cursor,
  name = 'cursor',
  label = 'Next page',
}) => {
  const { origin, path } = useFrame();
  if (!cursor) {
    return null;
  }
  const { pathname, searchParams } = new URL(origin + path);
  searchParams.set(name, cursor);
  return (
    <a
      className="button outlined"
      href={`${pathname}?${searchParams}`}
      rel="next">
      {label}
    </a>
  );
};

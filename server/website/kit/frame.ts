import type { User } from '@knotyard/contract/api/people';
import { createContext, use } from 'react';
import type { Refusal } from '../../services/refusal';
import type { Typed } from './typed';

export interface RefusedForm {
  refusal: Refusal;
  typed: Typed;
}

/** What any part of a page may know of the request. */
export interface Frame {
  origin: string;
  /** With its query. */
  path: string;
  /** Sets a cookie, so a page without a form never asks. */
  issueCsrfToken: () => string;
  user?: User;
  isOperator: boolean;
  notice?: string;
  refused?: RefusedForm;
}

export const FrameContext = createContext<Frame | undefined>(undefined);

export const useFrame = (): Frame => {
  const frame = use(FrameContext);
  if (!frame) {
    throw new Error('A page was rendered outside a request');
  }
  return frame;
};

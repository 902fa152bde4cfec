import type { Complaint } from '@knotyard/contract/api/reports';
import type { ThreadInput } from '@knotyard/server/services/community/threads';
import type { PersonKey } from './people';
import { amas } from './threads/amas';
import { discussions } from './threads/discussions';
import { questions } from './threads/questions';
import type { RelativeTime } from './types';

/** A report is made by the thread's author, and waits for the operator. */
export type SampleReply = [
  by: PersonKey,
  votes: number,
  body: string,
  report?: Complaint,
];

export interface SampleThread {
  by: PersonKey;
  when: RelativeTime;
  votes: number;
  title: string;
  body: string;
  replies: SampleReply[];
}

export const THREADS: Record<ThreadInput['kind'], SampleThread[]> = {
  ama: amas,
  discussion: discussions,
  question: questions,
};

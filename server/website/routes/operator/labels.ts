import {
  faBan,
  faBolt,
  faBriefcase,
  faComments,
  faCube,
  faEnvelope,
  faNewspaper,
  faReply,
  faSeedling,
  faTag,
  faUser,
  faWrench,
  type IconDefinition,
} from '@fortawesome/free-solid-svg-icons';
import type { Person } from '@knotyard/contract/api/people';
import type { ReportReason } from '@knotyard/contract/api/reports';
import type { SubjectType } from '../../../services/moderation/auditLog';
import { writeDay } from '../../format';

export const SUBJECTS: Record<
  SubjectType,
  { noun: string; icon: IconDefinition }
> = {
  product: { noun: 'product', icon: faCube },
  thread: { noun: 'thread', icon: faComments },
  post: { noun: 'reply', icon: faReply },
  article: { noun: 'article', icon: faNewspaper },
  job: { noun: 'job', icon: faBriefcase },
  update: { noun: 'shipping update', icon: faBolt },
  conversation: { noun: 'conversation', icon: faEnvelope },
  person: { noun: 'account', icon: faUser },
  investor: { noun: 'investor', icon: faSeedling },
  tool: { noun: 'tool', icon: faWrench },
  price: { noun: 'price change', icon: faTag },
  bar: { noun: 'sign-in bar', icon: faBan },
};

export const REASONS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  other: 'Other',
};

export const getSubjectLabel = (type: SubjectType): string =>
  SUBJECTS[type].noun.replace(/^./, first => first.toUpperCase());

export const getDisplayName = (person: Person | null): string =>
  person?.displayName ?? 'Deleted account';

export const formatTimestamp = (instant: string): string =>
  `${writeDay(instant)}, ${instant.slice(11, 16)} UTC`;

import type { ContentKind } from '../../../services/moderation/content';
import { getReportPath } from '../../../services/moderation/reportMail';
import { paths } from '../../paths';

const ROOT = paths.operator;

export const operatorPaths = {
  queue: ROOT,
  people: `${ROOT}/people`,
  investors: `${ROOT}/investors`,
  tools: `${ROOT}/tools`,
  auditLog: `${ROOT}/audit-log`,
  liftBar: `${ROOT}/bars/lift`,
  report: getReportPath,
  conversation: (id: string): string => `${ROOT}/conversations/${id}`,
  content: (kind: ContentKind, id: string): string => `${ROOT}/${kind}s/${id}`,
  person: (id: string): string => `${ROOT}/people/${id}`,
  investor: (id: string): string => `${ROOT}/investors/${id}`,
  tool: (id: string): string => `${ROOT}/tools/${id}`,
  price: (id: string): string => `${ROOT}/prices/${id}`,
};

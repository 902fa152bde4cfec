import { serverForEachTest } from './server';
import { browseConfirmedAs } from './website';

export const OPERATOR = { email: 'operator@example.com' };

/** `serverForEachTest`, plus `operatorBrowser`: a signed-in operator's browser. */
export const operatorServerForEachTest = (settings = {}) => {
  const server = serverForEachTest(() => ({
    OPERATOR_EMAILS: OPERATOR.email,
    ...settings,
  }));
  beforeEach(async () => {
    server.operator = await server.member('Operator', OPERATOR.email);
    server.operatorBrowser = await browseConfirmedAs(server, OPERATOR);
  });
  return server;
};

export const fileReport = ({ api }, targetType, { id }, fields = {}) =>
  api.fileReport({ targetType, targetId: id, reason: 'spam', ...fields });

export const reviewReport = ({ operatorBrowser }, { id }) =>
  operatorBrowser.submit(`/operator/reports/${id}`, 'Mark reviewed');

/** `button` is "Remove" or "Restore". */
export const submitContentAction = (server, button, kind, { id }, fields?) =>
  server.operatorBrowser.submit(`/operator/${kind}s/${id}`, button, fields);

/** `button` is "Suspend", "Reinstate" or "Delete". */
export const submitUserAction = (server, button, { id }, fields?) =>
  server.operatorBrowser.submit(`/operator/people/${id}`, button, fields);

export const getRowTitles = ({ html }) =>
  html.querySelectorAll('.row-title > :first-child').map(({ text }) => text);

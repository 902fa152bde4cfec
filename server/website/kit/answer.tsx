import type { Request, Response } from 'express';
import { isValidElement, type ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { toOwnPath } from '../../services/accounts/handoffs';
import { isOperator } from '../../services/accounts/profile';
import { LeavingPage } from '../components/LeavingPage';
import { readCookies, writeCookies } from './cookies';
import { type Frame, FrameContext } from './frame';
import type { Outcome, Redirect } from './route';
import type { Site } from './site';

export const isRedirect = (outcome: Outcome): outcome is Redirect =>
  !isValidElement(outcome) && !('leaveFor' in outcome || 'filename' in outcome);

const render = (
  { context, csrf }: Site,
  view: ReactElement,
  request: Request,
  response: Response,
): void => {
  const { member, refused } = response.locals;
  const { notice } = readCookies(context, request);
  if (notice) {
    writeCookies(context, response, { notice: null });
  }
  let csrfToken: string | undefined;
  const frame: Frame = {
    origin: context.settings.PUBLIC_URL,
    path: request.url,
    issueCsrfToken: () =>
      (csrfToken ??= csrf.generateCsrfToken(request, response)),
    user: member?.user,
    isOperator: member ? isOperator(context, member.user) : false,
    notice,
    refused,
  };
  const html = renderToStaticMarkup(
    <FrameContext value={frame}>{view}</FrameContext>,
  );
  response.type('html').send(`<!doctype html>${html}`);
};

export const answer = (
  site: Site,
  outcome: Outcome,
  request: Request,
  response: Response,
): void => {
  const { context } = site;
  if (isRedirect(outcome)) {
    const { to = '/', notice, cookies } = outcome;
    writeCookies(context, response, { ...cookies, notice });
    response.redirect(303, toOwnPath(context, to) ?? '/');
  } else if ('leaveFor' in outcome) {
    writeCookies(context, response, outcome.cookies);
    render(site, <LeavingPage {...outcome.leaveFor} />, request, response);
  } else if ('filename' in outcome) {
    response.attachment(outcome.filename).send(outcome.content);
  } else {
    render(site, outcome, request, response);
  }
};

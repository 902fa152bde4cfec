import type { z } from 'zod';
import { articleEndpoints } from './api/articles';
import { authEndpoints } from './api/auth';
import { blockEndpoints } from './api/blocks';
import { directoryEndpoints } from './api/directory';
import { feedEndpoints } from './api/feeds';
import { founderEndpoints } from './api/founders';
import { healthEndpoints } from './api/health';
import { inboxEndpoints } from './api/inbox';
import { launchEndpoints } from './api/launches';
import { listingEndpoints } from './api/listings';
import { liveEndpoints } from './api/live';
import { notificationEndpoints } from './api/notifications';
import { productEndpoints } from './api/products';
import { profileEndpoints } from './api/profile';
import { rankingEndpoints } from './api/rankings';
import { reportEndpoints } from './api/reports';
import { searchEndpoints } from './api/search';
import { stackReportEndpoints } from './api/stackReports';
import { threadEndpoints } from './api/threads';
import { toolEndpoints } from './api/tools';
import { voteEndpoints } from './api/votes';

export const endpoints = {
  ...articleEndpoints,
  ...authEndpoints,
  ...blockEndpoints,
  ...directoryEndpoints,
  ...feedEndpoints,
  ...founderEndpoints,
  ...healthEndpoints,
  ...inboxEndpoints,
  ...launchEndpoints,
  ...listingEndpoints,
  ...liveEndpoints,
  ...notificationEndpoints,
  ...productEndpoints,
  ...profileEndpoints,
  ...rankingEndpoints,
  ...reportEndpoints,
  ...searchEndpoints,
  ...stackReportEndpoints,
  ...threadEndpoints,
  ...toolEndpoints,
  ...voteEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** What a caller passes. */
export type InputOf<Name extends EndpointName> = z.input<
  Endpoints[Name]['input']
>;

/** What the server has once the input is checked and tidied. */
export type ValidInputOf<Name extends EndpointName> = z.output<
  Endpoints[Name]['input']
>;

export type AnswerOf<Name extends EndpointName> = z.output<
  Endpoints[Name]['answer']
>;

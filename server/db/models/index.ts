import type { Sequelize } from 'sequelize';
import { defineArticle } from './article';
import { defineBillingAccount } from './billingAccount';
import { defineBillingLink } from './billingLink';
import { defineInvestor } from './investor';
import { defineJob } from './job';
import { defineAttempt } from './attempt';
import { defineIdentity } from './identity';
import { defineLaunch } from './launch';
import { defineNotification } from './notification';
import { definePicture } from './picture';
import { definePost } from './post';
import { defineProduct } from './product';
import { defineSession } from './session';
import { defineSignInBar } from './signInBar';
import { defineShipEvent } from './shipEvent';
import { defineStackReport } from './stackReport';
import { defineThread } from './thread';
import { defineTicket } from './ticket';
import { defineTimelineNote } from './timelineNote';
import { defineTool } from './tool';
import { defineToolPriceChange } from './toolPriceChange';
import { defineToolUsage } from './toolUsage';
import { defineUser } from './user';

const definitions = {
  Article: defineArticle,
  BillingAccount: defineBillingAccount,
  BillingLink: defineBillingLink,
  Investor: defineInvestor,
  Job: defineJob,
  Attempt: defineAttempt,
  Identity: defineIdentity,
  Launch: defineLaunch,
  Notification: defineNotification,
  Picture: definePicture,
  Post: definePost,
  Product: defineProduct,
  Session: defineSession,
  SignInBar: defineSignInBar,
  ShipEvent: defineShipEvent,
  StackReport: defineStackReport,
  Thread: defineThread,
  Ticket: defineTicket,
  TimelineNote: defineTimelineNote,
  Tool: defineTool,
  ToolPriceChange: defineToolPriceChange,
  ToolUsage: defineToolUsage,
  User: defineUser,
};

export type Models = {
  [Name in keyof typeof definitions]: ReturnType<(typeof definitions)[Name]>;
};

export const defineModels = (sequelize: Sequelize): Models =>
  Object.fromEntries(
    Object.entries(definitions).map(([name, define]) => [
      name,
      define(sequelize),
    ]),
  ) as Models;

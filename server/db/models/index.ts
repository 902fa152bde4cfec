import type { Sequelize } from 'sequelize';
import { defineArticle } from './article';
import { defineLaunch } from './launch';
import { defineNotification } from './notification';
import { definePicture } from './picture';
import { definePost } from './post';
import { defineProduct } from './product';
import { defineSession } from './session';
import { defineShipEvent } from './shipEvent';
import { defineThread } from './thread';
import { defineTicket } from './ticket';
import { defineTimelineNote } from './timelineNote';
import { defineTool } from './tool';
import { defineToolUsage } from './toolUsage';
import { defineUser } from './user';

const definitions = {
  Article: defineArticle,
  Launch: defineLaunch,
  Notification: defineNotification,
  Picture: definePicture,
  Post: definePost,
  Product: defineProduct,
  Session: defineSession,
  ShipEvent: defineShipEvent,
  Thread: defineThread,
  Ticket: defineTicket,
  TimelineNote: defineTimelineNote,
  Tool: defineTool,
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

import type { NotificationKind } from '@knotyard/contract/api/notifications';
import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

interface NotificationRow extends Row<NotificationRow> {
  id: CreationOptional<string>;
  userId: string;
  actorId: string | null;
  kind: NotificationKind;
  title: string;
  detail: string;
  targetRef: string;
  createdAt: Date;
  readAt: Date | null;
}

export const defineNotification: ModelDefinition<NotificationRow> = sequelize =>
  sequelize.define('notification', {
    id: idColumn(),
    userId: DataTypes.BIGINT,
    actorId: DataTypes.BIGINT,
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    detail: DataTypes.TEXT,
    targetRef: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    readAt: DataTypes.DATE,
  });

import type { ThreadKind } from '@knotyard/contract/api/threads';
import { type CreationOptional, DataTypes } from 'sequelize';
import {
  type HiddenBy,
  idColumn,
  type ModelDefinition,
  type Row,
} from './columns';

export interface ThreadRow extends Row<ThreadRow> {
  id: CreationOptional<string>;
  authorId: string;
  kind: ThreadKind;
  title: string;
  body: string;
  hiddenBy: HiddenBy | null;
  createdAt: Date;
}

export const defineThread: ModelDefinition<ThreadRow> = sequelize =>
  sequelize.define('thread', {
    id: idColumn(),
    authorId: DataTypes.BIGINT,
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    body: DataTypes.TEXT,
    hiddenBy: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

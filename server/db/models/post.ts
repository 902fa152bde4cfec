import { type CreationOptional, DataTypes } from 'sequelize';
import {
  type HiddenBy,
  idColumn,
  type ModelDefinition,
  type Row,
} from './columns';

export interface PostRow extends Row<PostRow> {
  id: CreationOptional<string>;
  threadId: string;
  authorId: string;
  body: string;
  hiddenBy: HiddenBy | null;
  createdAt: Date;
}

export const definePost: ModelDefinition<PostRow> = sequelize =>
  sequelize.define('post', {
    id: idColumn(),
    threadId: DataTypes.BIGINT,
    authorId: DataTypes.BIGINT,
    body: DataTypes.TEXT,
    hiddenBy: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

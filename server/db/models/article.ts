import { type CreationOptional, DataTypes } from 'sequelize';
import {
  type HiddenBy,
  idColumn,
  type ModelDefinition,
  type Row,
} from './columns';

export interface ArticleRow extends Row<ArticleRow> {
  id: CreationOptional<string>;
  authorId: string;
  title: string;
  body: string;
  lead: string;
  readingMinutes: number;
  hiddenBy: HiddenBy | null;
  publishedAt: Date;
}

export const defineArticle: ModelDefinition<ArticleRow> = sequelize =>
  sequelize.define('article', {
    id: idColumn(),
    authorId: DataTypes.BIGINT,
    title: DataTypes.TEXT,
    body: DataTypes.TEXT,
    lead: DataTypes.TEXT,
    readingMinutes: DataTypes.INTEGER,
    hiddenBy: DataTypes.TEXT,
    publishedAt: DataTypes.DATE,
  });

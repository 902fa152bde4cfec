import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

export interface TimelineNoteRow extends Row<TimelineNoteRow> {
  id: CreationOptional<string>;
  productId: string;
  date: string;
  text: string;
}

export const defineTimelineNote: ModelDefinition<TimelineNoteRow> = sequelize =>
  sequelize.define('timelineNote', {
    id: idColumn(),
    productId: DataTypes.BIGINT,
    date: DataTypes.DATEONLY,
    text: DataTypes.TEXT,
  });

import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

interface StackReportRow extends Row<StackReportRow> {
  id: CreationOptional<string>;
  month: string;
  title: string;
  summary: string;
  body: string;
}

export const defineStackReport: ModelDefinition<StackReportRow> = sequelize =>
  sequelize.define('stackReport', {
    id: idColumn(),
    month: DataTypes.TEXT,
    title: DataTypes.TEXT,
    summary: DataTypes.TEXT,
    body: DataTypes.TEXT,
  });

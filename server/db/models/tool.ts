import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

export interface ToolRow extends Row<ToolRow> {
  id: CreationOptional<string>;
  name: string;
  category: string;
}

export const defineTool: ModelDefinition<ToolRow> = sequelize =>
  sequelize.define('tool', {
    id: idColumn(),
    name: DataTypes.TEXT,
    category: DataTypes.TEXT,
  });

import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

interface ToolUsageRow extends Row<ToolUsageRow> {
  id: CreationOptional<string>;
  productId: string;
  toolId: string;
  since: string;
  until: string | null;
}

export const defineToolUsage: ModelDefinition<ToolUsageRow> = sequelize =>
  sequelize.define('toolUsage', {
    id: idColumn(),
    productId: DataTypes.BIGINT,
    toolId: DataTypes.BIGINT,
    since: DataTypes.TEXT,
    until: DataTypes.TEXT,
  });

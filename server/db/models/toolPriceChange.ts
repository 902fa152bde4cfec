import { type CreationOptional, DataTypes } from 'sequelize';
import {
  idColumn,
  type ModelDefinition,
  moneyColumn,
  type Row,
} from './columns';

export interface ToolPriceChangeRow extends Row<ToolPriceChangeRow> {
  id: CreationOptional<string>;
  toolId: string;
  date: string;
  oldPrice: number;
  newPrice: number;
  note: string;
}

export const defineToolPriceChange: ModelDefinition<
  ToolPriceChangeRow
> = sequelize =>
  sequelize.define('toolPriceChange', {
    id: idColumn(),
    toolId: DataTypes.BIGINT,
    date: DataTypes.DATEONLY,
    oldPrice: moneyColumn('oldPrice'),
    newPrice: moneyColumn('newPrice'),
    note: DataTypes.TEXT,
  });

import { type CreationOptional, DataTypes } from 'sequelize';
import {
  type HiddenBy,
  idColumn,
  type ModelDefinition,
  type Row,
} from './columns';

export interface ShipEventRow extends Row<ShipEventRow> {
  id: CreationOptional<string>;
  productId: string;
  text: string;
  hiddenBy: HiddenBy | null;
  createdAt: Date;
}

export const defineShipEvent: ModelDefinition<ShipEventRow> = sequelize =>
  sequelize.define('shipEvent', {
    id: idColumn(),
    productId: DataTypes.BIGINT,
    text: DataTypes.TEXT,
    hiddenBy: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

import { type CreationOptional, DataTypes } from 'sequelize';
import {
  idColumn,
  type ModelDefinition,
  moneyColumn,
  type Row,
} from './columns';

export interface LaunchRow extends Row<LaunchRow> {
  id: CreationOptional<string>;
  productId: string;
  launchDate: string;
  mrrAtLaunch: number | null;
  announced: boolean;
}

export const defineLaunch: ModelDefinition<LaunchRow> = sequelize =>
  sequelize.define('launch', {
    id: idColumn(),
    productId: DataTypes.BIGINT,
    launchDate: DataTypes.DATEONLY,
    mrrAtLaunch: moneyColumn('mrrAtLaunch'),
    announced: DataTypes.BOOLEAN,
  });

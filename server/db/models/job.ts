import type { PayPeriod } from '@knotyard/contract/api/directory';
import { type CreationOptional, DataTypes } from 'sequelize';
import {
  type HiddenBy,
  idColumn,
  type ModelDefinition,
  moneyColumn,
  type Row,
} from './columns';

export interface JobRow extends Row<JobRow> {
  id: CreationOptional<string>;
  productId: string;
  title: string;
  payMinCents: number;
  payMaxCents: number;
  currency: string;
  currencyDigits: number;
  period: PayPeriod;
  location: string;
  remote: boolean;
  applyUrl: string;
  hiddenBy: HiddenBy | null;
  postedAt: Date;
}

export const defineJob: ModelDefinition<JobRow> = sequelize =>
  sequelize.define('job', {
    id: idColumn(),
    productId: DataTypes.BIGINT,
    title: DataTypes.TEXT,
    payMinCents: moneyColumn('payMinCents'),
    payMaxCents: moneyColumn('payMaxCents'),
    currency: DataTypes.TEXT,
    currencyDigits: DataTypes.SMALLINT,
    period: DataTypes.TEXT,
    location: DataTypes.TEXT,
    remote: DataTypes.BOOLEAN,
    applyUrl: DataTypes.TEXT,
    hiddenBy: DataTypes.TEXT,
    postedAt: DataTypes.DATE,
  });

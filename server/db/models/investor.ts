import type { InvestorType } from '@knotyard/contract/api/directory';
import { type CreationOptional, DataTypes } from 'sequelize';
import {
  idColumn,
  type ModelDefinition,
  moneyColumn,
  type Row,
} from './columns';

export interface InvestorRow extends Row<InvestorRow> {
  id: CreationOptional<string>;
  userId: string | null;
  name: string;
  type: InvestorType;
  checkMinCents: number;
  checkMaxCents: number;
  evidence: CreationOptional<string>;
  approvedAt: Date | null;
}

export const defineInvestor: ModelDefinition<InvestorRow> = sequelize =>
  sequelize.define('investor', {
    id: idColumn(),
    userId: DataTypes.BIGINT,
    name: DataTypes.TEXT,
    type: DataTypes.TEXT,
    checkMinCents: moneyColumn('checkMinCents'),
    checkMaxCents: moneyColumn('checkMaxCents'),
    evidence: DataTypes.TEXT,
    approvedAt: DataTypes.DATE,
  });

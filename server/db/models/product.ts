import type {
  ChecklistItem,
  PricingTier,
} from '@knotyard/contract/api/products';
import { type CreationOptional, DataTypes } from 'sequelize';
import {
  type HiddenBy,
  idColumn,
  type ModelDefinition,
  moneyColumn,
  type Row,
} from './columns';

export interface ProductRow extends Row<ProductRow> {
  id: CreationOptional<string>;
  ownerId: string;
  name: string;
  tagline: CreationOptional<string>;
  logoId: string | null;
  websiteUrl: string;
  websiteKey: string;
  pricing: CreationOptional<PricingTier[]>;
  completedItems: CreationOptional<ChecklistItem[]>;
  verifiedMrr: number | null;
  mrrGrowthPct: number | null;
  reportedCloudCost: number | null;
  statedCloudCost: number | null;
  hiddenBy: HiddenBy | null;
  createdAt: Date;
}

export const defineProduct: ModelDefinition<ProductRow> = sequelize =>
  sequelize.define('product', {
    id: idColumn(),
    ownerId: DataTypes.BIGINT,
    name: DataTypes.TEXT,
    tagline: DataTypes.TEXT,
    logoId: DataTypes.UUID,
    websiteUrl: DataTypes.TEXT,
    websiteKey: DataTypes.TEXT,
    pricing: DataTypes.JSONB,
    completedItems: DataTypes.ARRAY(DataTypes.TEXT),
    verifiedMrr: moneyColumn('verifiedMrr'),
    mrrGrowthPct: DataTypes.DOUBLE,
    reportedCloudCost: moneyColumn('reportedCloudCost'),
    statedCloudCost: moneyColumn('statedCloudCost'),
    hiddenBy: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

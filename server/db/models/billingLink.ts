import { type CreationOptional, DataTypes } from 'sequelize';
import type { ModelDefinition, Row } from './columns';

interface BillingLinkRow extends Row<BillingLinkRow> {
  tokenHash: string;
  returnHash: string;
  productId: string;
  sourceId: string;
  expiresAt: Date;
  account: string | null;
  webhookId: string | null;
  linkedAt: Date | null;
  finished: CreationOptional<boolean>;
}

export const defineBillingLink: ModelDefinition<BillingLinkRow> = sequelize =>
  sequelize.define('billingLink', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    returnHash: DataTypes.TEXT,
    productId: DataTypes.BIGINT,
    sourceId: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    account: DataTypes.TEXT,
    webhookId: DataTypes.TEXT,
    linkedAt: DataTypes.DATE,
    finished: DataTypes.BOOLEAN,
  });

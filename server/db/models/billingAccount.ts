import { DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

export interface BillingAccountRow extends Row<BillingAccountRow> {
  id: string;
  sourceId: string;
  account: string;
  ownerId: string;
  productId: string | null;
  disconnectedProductId: string | null;
  linkedAt: Date | null;
  syncedAt: Date | null;
  counting: boolean;
}

export const defineBillingAccount: ModelDefinition<
  BillingAccountRow
> = sequelize =>
  sequelize.define('billingAccount', {
    id: idColumn(),
    sourceId: DataTypes.TEXT,
    account: DataTypes.TEXT,
    ownerId: DataTypes.BIGINT,
    productId: DataTypes.BIGINT,
    disconnectedProductId: DataTypes.BIGINT,
    linkedAt: DataTypes.DATE,
    syncedAt: DataTypes.DATE,
    counting: DataTypes.BOOLEAN,
  });

import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

interface IdentityRow extends Row<IdentityRow> {
  id: CreationOptional<string>;
  userId: string;
  issuer: string;
  subject: string;
}

export const defineIdentity: ModelDefinition<IdentityRow> = sequelize =>
  sequelize.define('identity', {
    id: idColumn(),
    userId: DataTypes.BIGINT,
    issuer: DataTypes.TEXT,
    subject: DataTypes.TEXT,
  });

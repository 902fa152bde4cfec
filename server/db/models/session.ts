import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

interface SessionRow extends Row<SessionRow> {
  id: CreationOptional<string>;
  userId: string;
  parentId: string | null;
  tokenHash: string;
  device: string;
  confirmedAt: Date | null;
  createdAt: Date;
  lastUsedAt: Date;
}

export const defineSession: ModelDefinition<SessionRow> = sequelize =>
  sequelize.define('session', {
    id: idColumn(),
    userId: DataTypes.BIGINT,
    parentId: DataTypes.BIGINT,
    tokenHash: DataTypes.TEXT,
    device: DataTypes.TEXT,
    confirmedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });

import { type CreationOptional, DataTypes } from 'sequelize';
import type { ModelDefinition, Row } from './columns';

export interface AttemptRow extends Row<AttemptRow> {
  keyHash: string;
  emailHash: string | null;
  codeHash: string | null;
  failures: CreationOptional<number>;
  spent: CreationOptional<boolean>;
  createdAt: Date;
}

export const defineAttempt: ModelDefinition<AttemptRow> = sequelize =>
  sequelize.define('attempt', {
    keyHash: { type: DataTypes.TEXT, primaryKey: true },
    emailHash: DataTypes.TEXT,
    codeHash: DataTypes.TEXT,
    failures: DataTypes.INTEGER,
    spent: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
  });

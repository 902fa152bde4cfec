import { DataTypes } from 'sequelize';
import type { ModelDefinition, Row } from './columns';

export interface SignInBarRow extends Row<SignInBarRow> {
  keyHash: string;
}

export const defineSignInBar: ModelDefinition<SignInBarRow> = sequelize =>
  sequelize.define('signInBar', {
    keyHash: { type: DataTypes.TEXT, primaryKey: true },
  });

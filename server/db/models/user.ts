import { type CreationOptional, DataTypes } from 'sequelize';
import { idColumn, type ModelDefinition, type Row } from './columns';

export interface UserRow extends Row<UserRow> {
  id: CreationOptional<string>;
  authId: CreationOptional<string>;
  email: string | null;
  handle: string;
  displayName: string;
  avatarId: string | null;
  profileChosen: CreationOptional<boolean>;
  knots: CreationOptional<number>;
  suspendedAt: Date | null;
  createdAt: Date;
}

export const defineUser: ModelDefinition<UserRow> = sequelize =>
  sequelize.define('user', {
    id: idColumn(),
    authId: DataTypes.UUID,
    email: DataTypes.TEXT,
    handle: DataTypes.TEXT,
    displayName: DataTypes.TEXT,
    avatarId: DataTypes.UUID,
    profileChosen: DataTypes.BOOLEAN,
    knots: DataTypes.INTEGER,
    suspendedAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  });

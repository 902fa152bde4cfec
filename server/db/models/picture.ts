import { type CreationOptional, DataTypes } from 'sequelize';
import { type ModelDefinition, type Row } from './columns';

interface PictureRow extends Row<PictureRow> {
  id: CreationOptional<string>;
  webp: Buffer;
}

export const definePicture: ModelDefinition<PictureRow> = sequelize =>
  sequelize.define('picture', {
    id: {
      type: DataTypes.UUID,
      primaryKey: true,
      defaultValue: DataTypes.UUIDV4,
    },
    webp: DataTypes.BLOB,
  });

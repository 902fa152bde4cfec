import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

// Models say only how to read and write a column: migrations hold the rules.

export type Row<Fields extends Model> = Model<
  InferAttributes<Fields>,
  InferCreationAttributes<Fields>
>;

export type ModelDefinition<Fields extends Model> = (
  sequelize: Sequelize,
) => ModelStatic<Fields>;

export const idColumn = (): ModelAttributeColumnOptions => ({
  type: DataTypes.BIGINT,
  primaryKey: true,
  autoIncrement: true,
});

/** pg gives a bigint as a string, which suits an id but not an amount. */
export const moneyColumn = (name: string): ModelAttributeColumnOptions => ({
  type: DataTypes.BIGINT,
  get(): number | null {
    const stored: string | null = this.getDataValue(name) ?? null;
    return stored === null ? null : Number(stored);
  },
});

export type HiddenBy = 'operator' | 'suspension';

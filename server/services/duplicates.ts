import { UniqueConstraintError } from 'sequelize';
import { refuseField } from './refusal';

/** For a write's `catch`: turns a broken unique index into a field's fault. */
export const refuseDuplicate =
  (field: string, message: string) =>
  (error: unknown): never => {
    throw error instanceof UniqueConstraintError
      ? refuseField(field, message, 'conflict')
      : error;
  };

import { DataTypes } from 'sequelize';
import { type ModelDefinition, type Row } from './columns';

interface TicketRow extends Row<TicketRow> {
  tokenHash: string;
  purpose: string;
  sessionId: string;
  subject: string;
  expiresAt: Date;
}

export const defineTicket: ModelDefinition<TicketRow> = sequelize =>
  sequelize.define('ticket', {
    tokenHash: { type: DataTypes.TEXT, primaryKey: true },
    purpose: DataTypes.TEXT,
    sessionId: DataTypes.BIGINT,
    subject: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  });

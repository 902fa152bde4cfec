import type { Request } from 'express';
import type { Client } from '../services/accounts/client';

export const clientOf = (request: Request, kind: Client['kind']): Client => ({
  kind,
  address: request.ip ?? '',
  userAgent: request.get('User-Agent') ?? '',
});

import type { Request } from 'express';
import type { Client } from '../services/accounts/client';
import { networkOf } from '../services/networkOf';

export const clientOf = (request: Request, kind: Client['kind']): Client => ({
  kind,
  address: networkOf(request.ip),
  userAgent: request.get('User-Agent') ?? '',
});

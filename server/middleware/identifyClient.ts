import type { Request } from 'express';
import type { Client } from '../services/accounts/client';
import { normalizeClientIp } from '../services/clientIp';

export const identifyClient = (
  request: Request,
  kind: Client['kind'],
): Client => ({
  kind,
  address: normalizeClientIp(request.ip),
  userAgent: request.get('User-Agent') ?? '',
});

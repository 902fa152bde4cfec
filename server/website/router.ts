import { Router } from 'express';
import type { Context } from '../services/context';

export const createWebsiteRouter = (_context: Context): Router => Router();

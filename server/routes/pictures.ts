import { Router } from 'express';
import { z } from 'zod';
import { createErrorHandler, sendJsonError } from '../middleware/errorHandler';
import type { Context } from '../services/context';
import { readPicture } from '../services/pictures';
import { found } from '../services/refusal';

// A picture never changes, but a CDN must drop one that an operator has removed.
const CACHE_CONTROL = 'public, max-age=31536000, s-maxage=600, immutable';

const pictureId = z.uuid();

export const createPictureRouter = (context: Context): Router =>
  Router()
    .get('/:id.webp', async (request, response) => {
      const id = found(pictureId.safeParse(request.params.id).data, 'picture');
      const webp = await readPicture(context, id);
      response
        .set('Cache-Control', CACHE_CONTROL)
        .set('Cross-Origin-Resource-Policy', 'cross-origin')
        .type('webp')
        .send(webp);
    })
    .use(createErrorHandler(context, sendJsonError));

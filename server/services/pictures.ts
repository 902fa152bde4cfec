import { brand } from '@knotyard/contract/tokens';
import sharp from 'sharp';
import { visiblePictureById } from '../db/queries/pictures';
import type { Context } from './context';
import { found, refuseField } from './refusal';

export const MAX_PICTURE_BYTES = 8 * 1024 * 1024;
const MAX_MEGAPIXELS = 50;
const STORED_SIDE = 256;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

const reencode = async (upload: Buffer): Promise<Buffer> => {
  const picture = sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6 });
  const { format } = await picture.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new Error(`${format} is not accepted`);
  }
  // Flattened, or a dark logo with transparency disappears in the dark theme.
  return picture
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE)
    .flatten({ background: brand.white })
    .webp({ quality: 90 })
    .toBuffer();
};

/** Stores an upload, re-encoded, and gives its id. `field` names a refusal. */
export const storePicture = async (
  { db, rateLimiter }: Context,
  userId: string,
  field: string,
  upload: Buffer,
): Promise<string> => {
  await rateLimiter.consume('pictures', userId);
  const webp = await reencode(upload).catch(() => {
    throw refuseField(
      field,
      `Choose a PNG, JPEG or WebP picture of up to ${MAX_MEGAPIXELS} megapixels.`,
    );
  });
  return (await db.models.Picture.create({ webp })).id;
};

export const readPicture = async (
  { db }: Context,
  id: string,
): Promise<Buffer> => {
  const [picture] = await db.query(visiblePictureById, { id });
  return found(picture, 'picture').webp;
};

import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { MAX_PICTURE_BYTES } from '../../services/pictures';
import { Refusal, refuseField } from '../../services/refusal';
import { upload } from './fields';
import type { FormRoute } from './route';

export const UPLOAD_LIMIT = `${MAX_PICTURE_BYTES / 2 ** 20} MB`;

const multipart = multer({
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_PICTURE_BYTES,
    files: 1,
    fields: 20,
    fieldSize: 64 * 1024,
  },
});

/** Reads the body of a form that takes a file, and gives the file by name. */
export const readUpload = async (
  { fields }: FormRoute,
  request: Request,
  response: Response,
): Promise<Record<string, Buffer | undefined>> => {
  const name = Object.keys(fields).find(field => fields[field] === upload);
  if (!name) {
    return {};
  }
  await promisify(multipart.single(name))(request, response).catch(error => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? refuseField(
          name,
          `Choose a file of up to ${UPLOAD_LIMIT}.`,
          'too_large',
        )
      : new Refusal('invalid', 'That form can’t be read. Try again.');
  });
  // Its name is all that a refused form can show again.
  request.body = { ...request.body, [name]: request.file?.originalname };
  return { [name]: request.file?.buffer };
};

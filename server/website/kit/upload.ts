import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { MAX_PICTURE_BYTES } from '../../services/pictures';
import { Refusal, refuseField } from '../../services/refusal';
import { upload } from './fields';
import type { FormRoute } from './route';

export const UPLOAD_LIMIT = `${MAX_PICTURE_BYTES / 2 ** 20} MB`;

// Above MAX_PICTURE_BYTES, so that a form with an oversized photo keeps its text.
export const MAX_MULTIPART_BYTES = 32 * 2 ** 20;

/**
 * Buffers up to `MAX_PICTURE_BYTES` and only counts the rest. Multer's own
 * `fileSize` limit aborts parsing, which loses the fields after the file.
 */
const cappedMemoryStorage: StorageEngine = {
  _handleFile: (_request, { stream }, done) => {
    const chunks: Buffer[] = [];
    let size = 0;
    stream.on('data', (chunk: Buffer) => {
      size += chunk.length;
      if (size <= MAX_PICTURE_BYTES) {
        chunks.push(chunk);
      }
    });
    stream.on('end', () => done(null, { size, buffer: Buffer.concat(chunks) }));
  },
  _removeFile: (_request, _file, done) => done(null),
};

const multipart = multer({
  defParamCharset: 'utf8',
  storage: cappedMemoryStorage,
  fileFilter: (request, _file, accept) =>
    accept(null, Boolean(request.res?.locals.member)),
  // The listing editor sends four fields for each tier and each tool.
  limits: {
    files: 1,
    fileSize: MAX_MULTIPART_BYTES,
    fields: 300,
    fieldSize: 16 * 1024,
  },
});

const createSizeRefusal = (fieldName: string): Refusal =>
  refuseField(
    fieldName,
    `Choose a file of up to ${UPLOAD_LIMIT}.`,
    'too_large',
  );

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
  if (Number(request.get('Content-Length')) > MAX_MULTIPART_BYTES) {
    throw createSizeRefusal(name);
  }
  await promisify(multipart.single(name))(request, response).catch(() => {
    // Without `_page` the form isn't rendered again from this partial body,
    // where submitting it would erase the fields that weren't parsed.
    delete request.body._page;
    throw new Refusal('invalid', 'That form can’t be read. Try again.');
  });
  const { file } = request;
  // Its name is all that a refused form can show again.
  request.body = { ...request.body, [name]: file?.originalname };
  if (file && file.size > MAX_PICTURE_BYTES) {
    throw createSizeRefusal(name);
  }
  return { [name]: file?.buffer };
};

import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

// The default threshold of the `compression` middleware.
const MIN_GZIP_BYTES = 1_024;

/** A response body, encoded once however often it is sent. */
export interface JsonBody {
  etag: string;
  identity: Buffer;
  gzip?: Buffer;
}

// Synchronous: for a page of JSON, a round trip through the thread pool costs
// the event loop more than the compression does.
const compress = (bytes: Buffer): Buffer =>
  gzipSync(bytes, { level: constants.Z_BEST_SPEED, chunkSize: 4_000 });

export const encodeJsonBody = (json: string): JsonBody => {
  const identity = Buffer.from(json);
  return {
    etag: `W/"${hash('sha1', identity, 'base64url')}"`,
    identity,
    gzip: identity.length < MIN_GZIP_BYTES ? undefined : compress(identity),
  };
};

export const sendJsonBody = (
  request: Request,
  response: Response,
  { etag, identity, gzip }: JsonBody,
): void => {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('ETag', etag);
  response.setHeader('Vary', 'Accept-Encoding');
  if (gzip && request.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip').send(gzip);
  } else {
    response.send(identity);
  }
};

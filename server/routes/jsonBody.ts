import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

// About the default threshold of the `compression` middleware.
const MIN_GZIP_LENGTH = 1_024;

/** A response body, encoded once however often it is sent. */
export interface JsonBody {
  json: string;
  etag: string;
  gzip?: Buffer;
}

// Synchronous: for a page of JSON, a round trip through the thread pool costs
// the event loop as much as the compression does.
const compress = (json: string): Buffer =>
  gzipSync(json, { level: constants.Z_BEST_SPEED, chunkSize: 4_000 });

export const encodeJsonBody = (json: string): JsonBody => ({
  json,
  etag: `W/"${hash('sha1', json, 'base64url')}"`,
  gzip: json.length < MIN_GZIP_LENGTH ? undefined : compress(json),
});

export const sendJsonBody = (
  request: Request,
  response: Response,
  { json, etag, gzip }: JsonBody,
): void => {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('ETag', etag);
  response.setHeader('Vary', 'Accept-Encoding');
  if (gzip && request.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip').send(gzip);
  } else {
    // Given a string, `send` would parse the Content-Type again.
    response.send(Buffer.from(json));
  }
};

import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';

// The default threshold of the `compression` middleware.
const MIN_GZIP_BYTES = 1_024;
const MAX_MEMOIZED_BYTES = 16 * 2 ** 20;

/** A response body, encoded once however often it is sent. */
export interface JsonBody {
  etag: string;
  identity: Buffer;
  gzip?: Buffer;
}

type Compress = (bytes: Buffer, etag: string) => Buffer;

// Synchronous: for a page of JSON, a round trip through the thread pool costs
// the event loop as much as the compression does.
const compressBytes = (bytes: Buffer): Buffer =>
  gzipSync(bytes, { level: constants.Z_BEST_SPEED, chunkSize: 4_000 });

/** Compresses each distinct body once: a repeated query rarely has new data. */
export const createMemoizedCompress = (): Compress => {
  const gzipByEtag = new LRUCache<string, Buffer, Buffer>({
    maxSize: MAX_MEMOIZED_BYTES,
    // A small Buffer retains the whole pooled allocation that it is part of.
    sizeCalculation: gzip => gzip.buffer.byteLength,
    memoMethod: (_etag, _staleGzip, { context }) => compressBytes(context),
  });
  return (bytes, etag) => gzipByEtag.memo(etag, { context: bytes });
};

export const encodeJsonBody = (
  json: string,
  compress: Compress = compressBytes,
): JsonBody => {
  const identity = Buffer.from(json);
  const etag = `W/"${hash('sha256', identity, 'base64url')}"`;
  const gzip =
    identity.length < MIN_GZIP_BYTES ? undefined : compress(identity, etag);
  return { etag, identity, gzip };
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

import compression from 'compression';
import type { Request, Response } from 'express';

const MIN_COMPRESSED_BYTES = 1024;

export const compress = compression({ threshold: MIN_COMPRESSED_BYTES });

/** For a route that is mounted before `compress`, which costs time even when it compresses nothing. */
export function sendJson(request: Request, response: Response, body: object): void {
  const text = JSON.stringify(body);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  const isLong = Buffer.byteLength(text) >= MIN_COMPRESSED_BYTES;
  if (isLong && request.headers['accept-encoding']) {
    compress(request, response, () => response.end(text));
  } else {
    response.end(text);
  }
}

import express, { type Request, type RequestHandler } from 'express';
import multer from 'multer';

import { ApiError } from '../errors';

const DEFAULT_JSON_BYTES = 16 * 1024;
const MAX_JSON_DEPTH = 16;
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const [QUOTE, BACKSLASH, OPEN_BRACE, OPEN_BRACKET, CLOSE_BRACE, CLOSE_BRACKET] = Buffer.from('"\\{[}]');

function assertJsonDepth(body: Buffer, charset: string): void {
  // The scan below reads bytes, so it would miscount UTF-16.
  if (charset !== 'utf-8') throw new ApiError(415, 'invalid_request', 'The JSON body must be UTF-8.');
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < body.length; index += 1) {
    const byte = body[index];
    if (byte === BACKSLASH) index += 1;
    else if (byte === QUOTE) isInString = !isInString;
    else if (!isInString && (byte === OPEN_BRACE || byte === OPEN_BRACKET)) depth += 1;
    else if (!isInString && (byte === CLOSE_BRACE || byte === CLOSE_BRACKET)) depth -= 1;
    if (depth > MAX_JSON_DEPTH) throw new ApiError(400, 'too_deep', `JSON nesting exceeds ${MAX_JSON_DEPTH} levels.`);
  }
}

export function parseJsonBody(limitBytes: number = DEFAULT_JSON_BYTES): RequestHandler {
  return express.json({
    limit: limitBytes,
    verify: (_request, _response, body, charset) => assertJsonDepth(body, charset),
  });
}

/** Parses a multipart body with one file in `fieldName`, held in memory only. */
export function parseFileBody(fieldName: string): RequestHandler {
  const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 16, fieldSize: 1024 };
  const parseMultipart = multer({ limits }).single(fieldName);
  return (request, response, next) => {
    void parseMultipart(request, response, (error: unknown) => {
      if (!error) next();
      else if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        next(new ApiError(413, 'too_large', `${fieldName} exceeds ${MAX_UPLOAD_BYTES} bytes.`));
      } else next(new ApiError(400, 'invalid_request', `Expected a multipart body with one file named ${fieldName}.`));
    });
  };
}

export function getUploadedFile(request: Request): Buffer {
  if (request.file === undefined) throw new ApiError(400, 'invalid_request', 'The multipart body has no file.');
  return request.file.buffer;
}

import { promisify } from 'node:util';
import {
  found,
  idField,
  invalidField,
  isIdParam,
  Refusal,
  takesJsonBody,
  validate,
  type Endpoint,
} from '@wayload/core';
import { mapValues, omitBy } from 'es-toolkit';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

interface RequestInput {
  params: Record<string, unknown>;
  input: unknown;
  file: Express.Multer.File | undefined;
}

// Twice the largest booking that the field limits allow.
const MAX_JSON_BYTES = 2 ** 20;
const MAX_JSON_DEPTH = 20;
const MULTIPART_FRAME_BYTES = 16_384;

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));

export async function readRequest(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<RequestInput> {
  const params = mapValues(request.params, (value, name) =>
    isIdParam(String(name)) ? found(idField.safeParse(value).data) : value,
  );
  const input =
    endpoint.input && validate(endpoint.input, await readInput(endpoint, request, response));
  const file = endpoint.upload && (await readUpload(endpoint.upload.maxBytes, request, response));
  return { params, input, file };
}

async function readInput(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!takesJsonBody(endpoint)) return omitBy(request.query, (value) => value === '');
  return (await readJson(request, response)) ?? {};
}

/** Checked first, because the parsers consume the whole body before they reject it. */
function isContentLengthAbove(maxBytes: number, request: Request): boolean {
  return Number(request.get('Content-Length')) > maxBytes;
}

async function readJson(request: Request, response: Response): Promise<unknown> {
  if (isContentLengthAbove(MAX_JSON_BYTES, request)) {
    throw new Refusal('too_large', {
      reason: { key: 'problems.bodyTooLarge', values: { megabytes: MAX_JSON_BYTES / 2 ** 20 } },
    });
  }
  await parseJson(request, response);
  if (isDeeperThan(MAX_JSON_DEPTH, request.body)) {
    throw new Refusal('malformed', {
      reason: { key: 'problems.nestedTooDeeply', values: { limit: MAX_JSON_DEPTH } },
    });
  }
  return request.body;
}

function isDeeperThan(maxDepth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => isDeeperThan(maxDepth - 1, child));
}

async function readUpload(
  maxBytes: number,
  request: Request,
  response: Response,
): Promise<Express.Multer.File> {
  if (isContentLengthAbove(maxBytes + MULTIPART_FRAME_BYTES, request)) throw fileTooLarge(maxBytes);
  const receive = multer({ limits: { fileSize: maxBytes, files: 1, fields: 0 } }).single('file');
  await promisify(receive)(request, response).catch((error: unknown) => {
    const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw tooLarge ? fileTooLarge(maxBytes) : new Refusal('malformed');
  });
  if (!request.file) throw invalidField('file', { key: 'fields.required' });
  return request.file;
}

function fileTooLarge(maxBytes: number): Refusal {
  return new Refusal('too_large', {
    reason: { key: 'problems.fileTooLarge', values: { megabytes: maxBytes / 2 ** 20 } },
  });
}

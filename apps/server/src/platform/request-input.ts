import { promisify } from 'node:util';
import {
  found,
  idField,
  invalidField,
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
const readJson = promisify(express.json({ limit: '1mb', type: () => true }));

const MULTIPART_FRAME_BYTES = 16_384;

export async function readRequest(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<RequestInput> {
  const params = mapValues(request.params, (value, name) =>
    /^id$|Id$/.test(String(name)) ? found(idField.safeParse(value).data) : value,
  );
  const input =
    endpoint.input && validate(endpoint.input, await sentInput(endpoint, request, response));
  const file = endpoint.upload && (await readUpload(endpoint.upload.maxBytes, request, response));
  return { params, input, file };
}

async function sentInput(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!takesJsonBody(endpoint)) return omitBy(request.query, (value) => value === '');
  await readJson(request, response);
  return request.body ?? {};
}

async function readUpload(
  maxBytes: number,
  request: Request,
  response: Response,
): Promise<Express.Multer.File> {
  // Multer reads a request to its end before it refuses, which takes minutes on a slow line.
  if (Number(request.get('Content-Length')) > maxBytes + MULTIPART_FRAME_BYTES) {
    throw fileTooLarge(maxBytes);
  }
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

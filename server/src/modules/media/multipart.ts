import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseInput } from '../../validation.js';
import { uploadFieldsSchema } from './schemas.js';
import type { Upload } from './service.js';
import { isFileSystemError } from './upload-errors.js';

const MULTIPART_LIMITS = { fileSize: LIMITS.videoMaxBytes, files: 2, fields: 1, fieldSize: 1024 };
const FILE_FIELDS = [
  { name: 'file', maxCount: 1 },
  { name: 'poster', maxCount: 1 },
];

function rethrowMultipartError(error: unknown): never {
  if (isFileSystemError(error)) throw error;
  if (!(error instanceof MulterError)) {
    throw new ApiError('malformed_request', 'The multipart body is incomplete or malformed.');
  }
  throw error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('video_too_large', `${error.field} exceeds ${LIMITS.videoMaxBytes} bytes.`)
    : new ApiError('invalid_input', `${error.field ?? 'request'}: ${error.message}`);
}

/** Streams the request's files into `directory` under random names. */
export async function receiveUpload(
  request: Request,
  response: Response,
  directory: string,
): Promise<Upload> {
  const parseBody = multer({ dest: directory, limits: MULTIPART_LIMITS }).fields(FILE_FIELDS);
  await promisify(parseBody)(request, response).catch(rethrowMultipartError);

  const files = Array.isArray(request.files) ? undefined : request.files;
  const filePath = files?.file?.[0]?.path;
  if (!filePath) throw new ApiError('invalid_input', 'file: must be a multipart file field');
  const { waveform } = parseInput(uploadFieldsSchema, request.body);
  return { filePath, posterPath: files?.poster?.[0]?.path, waveform };
}

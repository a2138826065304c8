import { ApiError } from '../../errors.js';

/** Whether a file system call failed, as opposed to a parser that rejected its input. */
export function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

export function createUnsupportedMediaError(): ApiError {
  return new ApiError(
    'unsupported_media',
    'The upload is not a readable JPEG, PNG, WebP, GIF, HEIC, M4A, MP4 or MOV file.',
  );
}

/** Reports a decoder's failure as `unsupported_media`. */
export function rethrowDecodingError(error: unknown): never {
  throw error instanceof ApiError || isFileSystemError(error)
    ? error
    : createUnsupportedMediaError();
}

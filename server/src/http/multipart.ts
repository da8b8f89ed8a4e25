import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from './errors';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const parseMultipart = multer({
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single('file');

/** Reads the multipart field `file` into memory. */
export function readMultipartFile(request: Request, response: Response) {
  return new Promise<{ file: Buffer | undefined }>((resolve, reject) => {
    void parseMultipart(request, response, (error: unknown) => {
      if (!error) return resolve({ file: request.file?.buffer });
      const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
      reject(new ApiError(isTooLarge ? 'image_too_large' : 'malformed_request', { field: 'file' }));
    });
  });
}

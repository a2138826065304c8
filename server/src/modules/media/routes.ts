import type { Response } from 'express';
import { z } from 'zod';
import { SECONDS_PER_HOUR } from '../../clock.js';
import { createNotFoundError } from '../../errors.js';
import { defineRoute } from '../../http/route.js';
import { receiveUpload } from './multipart.js';
import { mediaRefSchema, mediaVariantSchema, uploadBodySchema } from './schemas.js';
import { createMedia, findContentType } from './service.js';
import { isValidMediaSignature } from './signed-urls.js';

const RANGE_NOT_SATISFIABLE = 416;

function sendFile(response: Response, path: string, contentType: string): Promise<void> {
  const headers = {
    'Content-Type': contentType,
    'Cache-Control': `private, max-age=${SECONDS_PER_HOUR}`,
  };
  return new Promise((resolve, reject) => {
    const handleEnd = (error?: NodeJS.ErrnoException & { status?: number }) => {
      // Players close the connection whenever they seek.
      if (!error || response.destroyed) resolve();
      else if (error.code === 'ENOENT') reject(createNotFoundError());
      else if (error.status === RANGE_NOT_SATISFIABLE) response.status(error.status).end(resolve);
      else reject(error);
    };
    response.sendFile(path, { headers, dotfiles: 'allow', lastModified: false }, handleEnd);
  });
}

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo, video or voice note',
    access: 'account',
    multipartBody: uploadBodySchema,
    result: mediaRefSchema,
    async handle({ context, viewer, request, response }) {
      await context.rateLimiter.consume('upload', viewer.id);
      return createMedia(context, viewer.id, (directory) =>
        receiveUpload(request, response, directory),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/{key}/{variant}',
    summary: 'Download a file through the signed URL of a MediaRef; supports range requests',
    access: 'visitor',
    params: z.object({ key: z.string(), variant: mediaVariantSchema }),
    // Missing values fail the signature check, so that every invalid URL gives the same 404.
    query: z.object({ expires: z.coerce.number().catch(0), signature: z.string().catch('') }),
    streamsFile: true,
    async handle({ context, params: { key, variant }, query, response }) {
      const contentType =
        isValidMediaSignature(context, key, variant, query) &&
        (await findContentType(context, key, variant));
      if (!contentType) throw createNotFoundError();
      await sendFile(response, context.mediaStore.getFilePath(key, variant), contentType);
    },
  }),
];

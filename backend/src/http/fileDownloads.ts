import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { isFileSignatureValid } from '../storage/signedUrls.js';

const signatureQuerySchema = z.object({ expires: z.coerce.number(), signature: z.string() });

/** Serves a stored file to the holder of an unexpired signed URL. */
export function createFileDownloadHandler({
  config,
  clock,
  fileStorage,
}: Dependencies): RequestHandler<{ key: string[] }> {
  return (request, response) => {
    const key = request.params.key.join('/');
    const { data } = signatureQuerySchema.safeParse(request.query);
    if (!data || !isFileSignatureValid(config.SIGNING_SECRET, key, data, clock.getTime())) {
      throw new ApiError(403, 'invalid_file_url', 'file URL has an invalid or expired signature');
    }
    response.sendFile(fileStorage.getPath(key), {
      // The storage directory itself may be below a dot directory.
      dotfiles: 'allow',
      cacheControl: false,
      headers: { 'Cache-Control': 'private, max-age=3600' },
    });
  };
}

import { readFile } from 'node:fs/promises';
import { defineLongRunningRoute, defineRoute, type Route } from '../../http/route.js';
import { AUTHOR_ROLES } from '../members/roles.js';
import { signContentAssets, signContentImage } from './assets.js';
import { MAX_IMAGE_BYTES, storeContentImage } from './imageService.js';
import { contentImageSchema, contentPreviewRequestSchema, contentPreviewSchema } from './schemas.js';
import { previewContent } from './service.js';

export const contentRoutes: Route[] = [
  defineLongRunningRoute({
    operationId: 'uploadContentImage',
    method: 'post',
    path: '/content-images',
    summary: 'Stores an image for use in questions and lessons',
    roles: AUTHOR_ROLES,
    upload: { fieldName: 'file', maxFileBytes: MAX_IMAGE_BYTES, maxFileCount: 1 },
    response: contentImageSchema,
    handle: async ({ actor, dependencies, runTransaction, signFileUrl }, { files: [file] }) => {
      const data = await readFile(file!.path);
      const image = await runTransaction(({ transaction }) =>
        storeContentImage(transaction, dependencies.fileStorage, actor.instituteId, data),
      );
      return signContentImage(image, signFileUrl);
    },
  }),
  defineRoute({
    operationId: 'previewContent',
    method: 'post',
    path: '/content-previews',
    summary: 'Returns the formulas and images of texts that are not saved yet',
    roles: AUTHOR_ROLES,
    body: contentPreviewRequestSchema,
    response: contentPreviewSchema,
    handle: async ({ transaction, signFileUrl }, { body }) => {
      const { assets, invalidFormulas } = await previewContent(transaction, body.texts);
      return { assets: signContentAssets(assets, signFileUrl), invalidFormulas };
    },
  }),
];

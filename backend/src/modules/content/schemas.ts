import { z } from 'zod';

const formulaSchema = z
  .object({
    tex: z.string(),
    isBlock: z.boolean(),
    svg: z.string().describe('An SVG document with a viewBox and no size, drawn in currentColor.'),
    widthEm: z.number(),
    heightEm: z.number(),
    depthEm: z.number().describe('The part of heightEm that lies below the text baseline.'),
  })
  .meta({ id: 'Formula' });

export const contentImageSchema = z
  .object({ id: z.string(), url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'ContentImage' });

export const contentAssetsSchema = z
  .object({ formulas: z.array(formulaSchema), images: z.array(contentImageSchema) })
  .meta({ id: 'ContentAssets' });

export const contentPreviewRequestSchema = z.object({ texts: z.array(z.string().max(200_000)).max(100) });

export const contentPreviewSchema = z
  .object({
    assets: contentAssetsSchema,
    invalidFormulas: z.array(z.object({ tex: z.string(), reason: z.string() })),
  })
  .meta({ id: 'ContentPreview' });

export type Formula = z.infer<typeof formulaSchema>;
export type ContentImage = z.infer<typeof contentImageSchema>;
export type ContentAssets = z.infer<typeof contentAssetsSchema>;
export type InvalidFormula = z.infer<typeof contentPreviewSchema>['invalidFormulas'][number];

export type StoredContentImage = Omit<ContentImage, 'url'> & { storageKey: string };
export type StoredContentAssets = { formulas: Formula[]; images: StoredContentImage[] };

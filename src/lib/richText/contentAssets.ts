import type { Schemas } from '../apiTypes';
import { scanContent } from '../contentTokens';
import type { FormulaNode } from './document';

export type Formula = Schemas['Formula'];
export type ContentImage = Schemas['ContentImage'];
export type ContentAssets = Schemas['ContentAssets'];

export const EMPTY_CONTENT_ASSETS: ContentAssets = { formulas: [], images: [] };

export function findFormula(assets: ContentAssets, { tex, isBlock }: FormulaNode): Formula | undefined {
  return assets.formulas.find((formula) => formula.tex === tex && formula.isBlock === isBlock);
}

export function findImage(assets: ContentAssets, imageId: string): ContentImage | undefined {
  return assets.images.find((image) => image.id === imageId);
}

/** Returns each image once, in order of first appearance in `texts`. */
export function listImagesInOrder(texts: string[], assets: ContentAssets): ContentImage[] {
  const imageIds = texts
    .flatMap(scanContent)
    .flatMap((token) => (token.type === 'image' ? token.imageId : []));
  return [...new Set(imageIds)].flatMap((imageId) => findImage(assets, imageId) ?? []);
}

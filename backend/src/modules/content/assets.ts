import { formatFormula } from './contentTokens.js';
import type { ContentAssets, ContentImage, StoredContentAssets, StoredContentImage } from './schemas.js';

type SignFileUrl = (storageKey: string) => string;

function sortDistinct<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item]))]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, item]) => item);
}

export function signContentImage(image: StoredContentImage, signFileUrl: SignFileUrl): ContentImage {
  return { id: image.id, url: signFileUrl(image.storageKey), width: image.width, height: image.height };
}

/** The result is sorted by content, because order of appearance would reveal the authored option order. */
export function signContentAssets(
  storedAssets: StoredContentAssets | StoredContentAssets[],
  signFileUrl: SignFileUrl,
): ContentAssets {
  const assetGroups = [storedAssets].flat();
  const formulas = assetGroups.flatMap((assets) => assets.formulas);
  const images = assetGroups.flatMap((assets) => assets.images);
  return {
    formulas: sortDistinct(formulas, ({ tex, isBlock }) => formatFormula(tex, isBlock)),
    images: sortDistinct(images, ({ id }) => id).map((image) => signContentImage(image, signFileUrl)),
  };
}

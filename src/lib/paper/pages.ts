import type { ApiClient } from '../apiClient';
import type { Schemas } from '../apiTypes';
import type { PageMarkup } from '../sheetsApi';

export type Size = { width: number; height: number };

/** A page image that can be displayed: `uri` is an absolute URL or a local file. */
export type ViewablePage = Size & { uri: string; markup?: PageMarkup };

export function toViewablePages(
  apiClient: ApiClient,
  pages: Schemas['PageImage'][],
  markups: PageMarkup[] = [],
): ViewablePage[] {
  return pages.map(({ url, width, height }, index) => ({
    uri: apiClient.resolveFileUrl(url),
    width,
    height,
    markup: markups[index],
  }));
}

export function isSideways({ markup }: Pick<ViewablePage, 'markup'>): boolean {
  return (markup?.quarterTurns ?? 0) % 2 === 1;
}

/** Width divided by height, after the page's rotation. */
export function getAspectRatio(page: ViewablePage): number {
  return isSideways(page) ? page.height / page.width : page.width / page.height;
}

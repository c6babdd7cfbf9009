import { i18n } from '../../i18n';
import type { Annotation } from '../sheetsApi';
import type { ViewablePage } from './pages';

function listNoteTexts({ markup }: ViewablePage): string[] {
  return (markup?.annotations ?? []).flatMap((annotation) =>
    annotation.kind === 'note' ? [annotation.text] : [],
  );
}

/** The text equivalent of a page and its annotations, for screen readers. */
export function describePage(page: ViewablePage, pageIndex: number, pageCount: number): string {
  function describeCount(kind: Exclude<Annotation['kind'], 'note'>): string[] {
    const count = page.markup?.annotations.filter((annotation) => annotation.kind === kind).length ?? 0;
    return count > 0 ? [i18n.t(`paper.viewer.${kind}Count`, { count })] : [];
  }

  return [
    i18n.t('paper.viewer.position', { number: pageIndex + 1, total: pageCount }),
    ...describeCount('tick'),
    ...describeCount('cross'),
    ...describeCount('pen'),
    ...listNoteTexts(page),
  ].join(', ');
}

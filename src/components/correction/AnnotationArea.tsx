import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionEditor } from '../../hooks/useCorrectionEditor';
import type { Point } from '../../lib/paper/annotationLayout';
import {
  applyStamp,
  createPenStroke,
  findAnnotationAt,
  getMarkup,
  MAX_ANNOTATION_COUNT,
  MAX_NOTE_LENGTH,
} from '../../lib/paper/correctionEdits';
import { describePage } from '../../lib/paper/describePage';
import type { ViewablePage } from '../../lib/paper/pages';
import type { Annotation } from '../../lib/sheetsApi';
import { playSelectionHaptic } from '../../utils/haptics';
import { clamp } from '../../utils/numbers';
import { PageCanvas } from '../paper/PageCanvas';
import { useSnackbar } from '../ui';
import { AnnotationToolbar, TOOLBAR_INSET, type AnnotationTool } from './AnnotationToolbar';
import { PageSwitcher } from './PageSwitcher';
import { TextEntrySheet } from './TextEntrySheet';

type Note = Extract<Annotation, { kind: 'note' }>;

type Props = {
  pages: ViewablePage[];
  /** Omit it to show the pages without tools. */
  editor?: CorrectionEditor;
  children?: ReactNode;
};

export function AnnotationArea({ pages, editor, children }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const [pageIndex, setPageIndex] = useState(0);
  const [tool, setTool] = useState<AnnotationTool | null>('tick');
  const [editedNote, setEditedNote] = useState<Note | null>(null);
  const page = pages[pageIndex];
  const nextPageUri = pages[pageIndex + 1]?.uri;

  useEffect(() => {
    if (nextPageUri) void Image.prefetch(nextPageUri);
  }, [nextPageUri]);

  if (!page) return null;
  const annotations = editor ? getMarkup(editor.correction, pageIndex).annotations : [];
  const turnPage = (pageOffset: number) => setPageIndex(clamp(pageIndex + pageOffset, 0, pages.length - 1));
  const activeTool = editor ? tool : null;
  const showLimit = () => showMessage(t('paper.correction.pageFull', { limit: MAX_ANNOTATION_COUNT }));

  function setAnnotations(nextAnnotations: Annotation[]) {
    if (nextAnnotations.length > MAX_ANNOTATION_COUNT) showLimit();
    else editor?.setAnnotations(pageIndex, nextAnnotations);
  }

  function handleTap(point: Point) {
    playSelectionHaptic();
    if (tool === 'tick' || tool === 'cross') return setAnnotations(applyStamp(annotations, tool, point));
    const existing = findAnnotationAt(annotations, point, ['note']);
    if (existing?.kind === 'note') setEditedNote(existing);
    else if (annotations.length >= MAX_ANNOTATION_COUNT) showLimit();
    else setEditedNote({ kind: 'note', text: '', ...point });
  }

  function saveNote(note: Note, text: string) {
    setEditedNote(null);
    if (text === note.text) return;
    const others = annotations.filter((annotation) => annotation !== note);
    setAnnotations(text === '' ? others : [...others, { ...note, text }]);
  }

  return (
    <PageCanvas
      page={page}
      label={describePage(page, pageIndex, pages.length)}
      bottomInset={editor ? TOOLBAR_INSET : 0}
      onSwipe={turnPage}
      onTap={activeTool && activeTool !== 'pen' ? handleTap : undefined}
      onStroke={
        activeTool === 'pen'
          ? (points) => setAnnotations([...annotations, createPenStroke(points)])
          : undefined
      }
    >
      {children}
      <PageSwitcher pageIndex={pageIndex} pageCount={pages.length} onTurn={turnPage} />
      {editor && (
        <AnnotationToolbar
          tool={tool}
          canUndo={editor.canUndo}
          onToolChange={setTool}
          onUndo={() => setPageIndex(editor.undo() ?? pageIndex)}
          onRotate={() => editor.rotatePage(pageIndex)}
        />
      )}
      {editedNote && (
        <TextEntrySheet
          title={t('paper.correction.noteTitle')}
          label={t('paper.correction.noteText')}
          hint={editedNote.text ? t('paper.correction.noteHint') : undefined}
          initialText={editedNote.text}
          maxLength={MAX_NOTE_LENGTH}
          onDone={(text) => saveNote(editedNote, text)}
        />
      )}
    </PageCanvas>
  );
}

import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentPreview } from '../../hooks/useContentPreview';
import { PreviewProblems } from '../content/PreviewProblems';
import { BottomSheet, Stack, Text } from '../ui';
import { LessonContent } from './LessonContent';
import type { LessonFormValues } from './lessonForm';
import { createLessonRows } from './lessonRows';

type Props = { values: LessonFormValues; onClose: () => void };

export function LessonPreviewSheet({ values: { title, sections }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const rows = useMemo(() => createLessonRows(sections), [sections]);
  const preview = useContentPreview(sections.map(({ body }) => body));

  const heading = (
    <Stack>
      <PreviewProblems preview={preview} />
      <Text variant="title">{title || t('lessons.editor.untitled')}</Text>
    </Stack>
  );
  return (
    <BottomSheet visible scroll={false} title={t('common.preview')} onClose={onClose}>
      <LessonContent rows={rows} assets={preview.assets} heading={heading} />
    </BottomSheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonContent } from '../../components/lessons/LessonContent';
import { LessonContentsSheet } from '../../components/lessons/LessonContentsSheet';
import { LessonHeading } from '../../components/lessons/LessonHeading';
import { createLessonRows, type LessonRow } from '../../components/lessons/lessonRows';
import { useMyLessonActions } from '../../components/lessons/useMyLessonActions';
import { useReadingPosition } from '../../components/lessons/useReadingPosition';
import {
  ArticleSkeleton,
  Button,
  IconButton,
  LinearProgress,
  Notice,
  QueryPlaceholder,
  ScreenLayout,
} from '../../components/ui';
import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { useMyLessonsSync, useReadableLesson, useSavedLesson } from '../../hooks/useMyLessons';
import { useMember } from '../../hooks/useSession';
import type { Lesson } from '../../lib/lessonsApi';
import type { StackScreenProps } from '../../navigation/types';
import { FontScaleProvider } from '../../theme';

function PrimaryAction({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isImporting, importLesson } = useMyLessonActions(lesson);

  return useMember().role === 'candidate' ? (
    <Button
      grow
      icon="download"
      label={t('lessons.import')}
      loading={isImporting}
      onPress={() => void importLesson()}
    />
  ) : (
    <Button
      grow
      icon="edit"
      label={t('lessons.editor.editHeader')}
      onPress={() => navigation.navigate('LessonEditor', { lessonId: lesson.id })}
    />
  );
}

function LessonReader({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const { fontSize } = useDisplayPrefs();
  const isSaved = useSavedLesson(lesson.id) !== undefined;
  const rows = useMemo(() => createLessonRows(lesson.sections), [lesson.sections]);
  const { initialRowIndex, progress, trackViewableRows } = useReadingPosition(lesson.id, rows.length);
  const listRef = useRef<FlashListRef<LessonRow>>(null);
  const [isContentsOpen, setIsContentsOpen] = useState(false);

  function scrollToRow(index: number) {
    setIsContentsOpen(false);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={lesson.title}
      headerRight={
        <IconButton
          icon="bulletList"
          label={t('lessons.reader.contents')}
          onPress={() => setIsContentsOpen(true)}
        />
      }
      belowHeader={<LinearProgress progress={progress} height={4} label={t('lessons.reader.progress')} />}
      hideOfflineNotice={isSaved}
      footer={!isSaved && <PrimaryAction lesson={lesson} />}
    >
      <FontScaleProvider fontSize={fontSize}>
        <LessonContent
          ref={listRef}
          rows={rows}
          assets={lesson.assets}
          heading={<LessonHeading lesson={lesson} isSaved={isSaved} />}
          ending={<Notice tone="success" message={t('lessons.reader.end')} />}
          initialScrollIndex={initialRowIndex}
          onViewableItemsChanged={trackViewableRows}
        />
      </FontScaleProvider>
      {isContentsOpen && (
        <LessonContentsSheet rows={rows} onSelectRow={scrollToRow} onClose={() => setIsContentsOpen(false)} />
      )}
    </ScreenLayout>
  );
}

export function LessonReaderScreen({ route }: StackScreenProps<'LessonReader'>): ReactNode {
  const { t } = useTranslation();
  const lessonQuery = useReadableLesson(route.params.lessonId);
  useMyLessonsSync();

  if (lessonQuery.data) return <LessonReader key={lessonQuery.data.id} lesson={lessonQuery.data} />;
  return (
    <ScreenLayout headerTitle={t('lessons.reader.header')}>
      <QueryPlaceholder query={lessonQuery} skeleton={<ArticleSkeleton />} />
    </ScreenLayout>
  );
}

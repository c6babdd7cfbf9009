import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useSavedLesson } from '../../hooks/useMyLessons';
import type { LessonSummary } from '../../lib/lessonsApi';
import type { SavedLesson } from '../../sync/lessonCache';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { Fact, IconButton, ListRow, ScoreRing } from '../ui';
import { useMyLessonActions } from './useMyLessonActions';

type Props = { lesson: LessonSummary } & Pick<
  ComponentProps<typeof ListRow>,
  'actions' | 'children' | 'leading' | 'plain'
>;

/** Opens the reader when pressed. */
export function LessonCard({ lesson, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      icon="lesson"
      tone="primary"
      title={lesson.title}
      subtitle={`${lesson.topicName} · ${t('lessons.readingTime', { count: lesson.readingTimeMin })}`}
      onPress={() => navigation.navigate('LessonReader', { lessonId: lesson.id })}
    />
  );
}

export function ImportableLessonCard({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isImporting, importLesson } = useMyLessonActions(lesson);

  if (useSavedLesson(lesson.id)) {
    return (
      <LessonCard lesson={lesson}>
        <Fact icon="check" color="success" label={t('lessons.inMyLessons')} />
      </LessonCard>
    );
  }
  const action = isImporting ? (
    <ActivityIndicator aria-label={t('lessons.importing')} color={colors.primary} style={styles.spinner} />
  ) : (
    <IconButton
      icon="download"
      color="primary"
      label={t('lessons.importNamed', { title: lesson.title })}
      onPress={() => void importLesson()}
    />
  );
  return <LessonCard lesson={lesson} actions={action} />;
}

export function SavedLessonCard({
  lesson,
  isRemovable,
}: {
  lesson: SavedLesson;
  isRemovable?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { confirmRemoval } = useMyLessonActions(lesson);
  const { progress } = lesson.position;
  return (
    <LessonCard
      lesson={lesson}
      leading={
        progress > 0 ? (
          <ScoreRing
            size={MIN_TOUCH_SIZE}
            percent={progress * 100}
            tone={progress === 1 ? 'success' : 'primary'}
          />
        ) : undefined
      }
      actions={
        isRemovable && (
          <IconButton
            icon="delete"
            color="textSecondary"
            label={t('lessons.remove.named', { title: lesson.title })}
            onPress={() => void confirmRemoval()}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE } });

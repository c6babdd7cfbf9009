import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyLessonsSync, useSavedLessons } from '../../hooks/useMyLessons';
import { ListRow, ListSkeleton, SectionHeading, Stack } from '../ui';
import { SavedLessonCard } from './LessonCards';

const MAX_LESSON_COUNT = 3;

/** The most recently read lessons, for the candidate's home. It needs no connection. */
export function MyLessonsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedLessons = useSavedLessons();
  useMyLessonsSync();

  const openLibrary = (view: 'library' | 'saved') =>
    navigation.navigate('Tabs', { screen: 'LessonLibrary', params: { view } });

  return (
    <Stack>
      <SectionHeading
        title={t('lessons.myLessons')}
        action={
          savedLessons?.length
            ? { label: t('lessons.seeAll'), onPress: () => openLibrary('saved') }
            : undefined
        }
      />
      {!savedLessons && <ListSkeleton rowCount={1} />}
      {savedLessons?.length === 0 && (
        <ListRow
          icon="library"
          tone="primary"
          title={t('lessons.browse')}
          subtitle={t('lessons.browseHint')}
          onPress={() => openLibrary('library')}
        />
      )}
      {savedLessons?.slice(0, MAX_LESSON_COUNT).map((lesson) => (
        <SavedLessonCard key={lesson.id} lesson={lesson} />
      ))}
    </Stack>
  );
}

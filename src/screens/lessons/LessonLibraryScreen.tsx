import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportableLessonCard, LessonCard } from '../../components/lessons/LessonCards';
import { LastEditedLine } from '../../components/lessons/LessonHeading';
import { LibraryList } from '../../components/lessons/LibraryList';
import { SavedLessonList } from '../../components/lessons/SavedLessonList';
import { TabSectionSwitch } from '../../components/navigation/TabSectionSwitch';
import { Button, EmptyState, ScreenLayout, SegmentedControl } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMyLessonsSync } from '../../hooks/useMyLessons';
import { useMember } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/types';

type Props = TabScreenProps<'LessonLibrary'>;

function AuthorLibrary({ navigation }: Props) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      isTab
      scroll={false}
      title={t('lessons.title')}
      belowHeader={<TabSectionSwitch />}
      footer={
        <Button
          grow
          icon="add"
          label={t('lessons.newLesson')}
          onPress={() => navigation.navigate('LessonEditor', {})}
        />
      }
    >
      <LibraryList
        emptyState={
          <EmptyState
            icon="lesson"
            title={t('lessons.emptyForAuthor.title')}
            message={t('lessons.emptyForAuthor.message')}
          />
        }
        renderLesson={(lesson) => (
          <LessonCard lesson={lesson}>
            <LastEditedLine lesson={lesson} />
          </LessonCard>
        )}
      />
    </ScreenLayout>
  );
}

function CandidateLibrary({ navigation, route }: Props) {
  const { t } = useTranslation();
  const defaultView = useIsOffline() ? 'saved' : 'library';
  const view = route.params?.view ?? defaultView;
  useMyLessonsSync();

  const viewSwitch = (
    <SegmentedControl
      label={t('lessons.title')}
      options={
        [
          { value: 'library', label: t('lessons.library') },
          { value: 'saved', label: t('lessons.myLessons') },
        ] as const
      }
      value={view}
      onChange={(selectedView) => navigation.setParams({ view: selectedView })}
    />
  );
  return (
    <ScreenLayout isTab scroll={false} title={t('lessons.title')} belowHeader={viewSwitch}>
      {view === 'saved' ? (
        <SavedLessonList onBrowse={() => navigation.setParams({ view: 'library' })} />
      ) : (
        <LibraryList
          emptyState={
            <EmptyState
              icon="lesson"
              title={t('lessons.emptyForCandidate.title')}
              message={t('lessons.emptyForCandidate.message')}
            />
          }
          renderLesson={(lesson) => <ImportableLessonCard lesson={lesson} />}
        />
      )}
    </ScreenLayout>
  );
}

export function LessonLibraryScreen(props: Props): ReactNode {
  return useMember().role === 'candidate' ? <CandidateLibrary {...props} /> : <AuthorLibrary {...props} />;
}

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TopicPicker } from '../../components/bank/TopicPicker';
import { listConflictFields } from '../../components/lessons/lessonConflict';
import { LastEditedLine } from '../../components/lessons/LessonHeading';
import { LessonPreviewSheet } from '../../components/lessons/LessonPreviewSheet';
import { SectionListEditor } from '../../components/lessons/SectionListEditor';
import { useLessonDeletion } from '../../components/lessons/useLessonDeletion';
import { useLessonEditor } from '../../components/lessons/useLessonEditor';
import {
  Button,
  FormTextField,
  IconButton,
  QueryPlaceholder,
  ScreenLayout,
  useDiscardGuard,
  useSnackbar,
  VersionConflictSheet,
} from '../../components/ui';
import { useEditableLesson } from '../../hooks/useLessons';
import { useTopics } from '../../hooks/useTopics';
import type { Lesson } from '../../lib/lessonsApi';
import type { StackScreenProps } from '../../navigation/types';

function LessonForm({ lesson }: { lesson?: Lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'LessonEditor'>['navigation']>();
  const { showMessage } = useSnackbar();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { form, conflictingLesson, ...editor } = useLessonEditor(lesson, handleSaved);
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);
  const confirmDeletion = useLessonDeletion(() => leaveWithoutPrompt(() => navigation.popToTop()));
  const topicName = useTopics().data?.find(({ id }) => id === form.getValues('topicId'))?.name ?? '';

  function handleSaved() {
    showMessage(t('lessons.editor.saved'));
    leaveWithoutPrompt(() => navigation.goBack());
  }

  function openPreview() {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <ScreenLayout
      headerTitle={t(lesson ? 'lessons.editor.editHeader' : 'lessons.newLesson')}
      headerRight={
        lesson && (
          <IconButton
            icon="delete"
            label={t('lessons.delete.action')}
            onPress={() => void confirmDeletion(lesson)}
          />
        )
      }
      footer={
        <>
          <Button grow variant="secondary" icon="show" label={t('common.preview')} onPress={openPreview} />
          <Button grow label={t('common.save')} loading={editor.isSaving} onPress={editor.save} />
        </>
      }
    >
      {lesson && <LastEditedLine lesson={lesson} />}
      <FormTextField
        control={form.control}
        name="title"
        label={t('lessons.editor.title')}
        maxLength={200}
        rules={{ validate: (title) => title.trim() !== '' || t('lessons.editor.titleRequired') }}
      />
      <Controller
        control={form.control}
        name="topicId"
        rules={{ required: t('lessons.editor.topicRequired') }}
        render={({ field, fieldState }) => (
          <TopicPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <SectionListEditor form={form} />
      {isPreviewOpen && (
        <LessonPreviewSheet values={form.getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
      {conflictingLesson && (
        <VersionConflictSheet
          visible
          editorName={conflictingLesson.updatedByName ?? t('common.roles.author')}
          fields={listConflictFields(
            { ...form.getValues(), topicName },
            conflictingLesson,
            editor.baseLesson,
          )}
          onResolve={editor.resolveConflict}
          onClose={editor.dismissConflict}
        />
      )}
    </ScreenLayout>
  );
}

function ExistingLessonForm({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  const lessonQuery = useEditableLesson(lessonId);
  if (lessonQuery.data) return <LessonForm lesson={lessonQuery.data} />;
  return (
    <ScreenLayout headerTitle={t('lessons.editor.editHeader')}>
      <QueryPlaceholder query={lessonQuery} />
    </ScreenLayout>
  );
}

export function LessonEditorScreen({ route }: StackScreenProps<'LessonEditor'>): ReactNode {
  const lessonId = route.params?.lessonId;
  return lessonId ? <ExistingLessonForm lessonId={lessonId} /> : <LessonForm />;
}

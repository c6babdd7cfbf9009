import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useAppServices';
import { useSaveLesson } from '../../hooks/useLessons';
import { isApiError } from '../../lib/apiError';
import type { Lesson } from '../../lib/lessonsApi';
import { applyFieldErrors, useConfirm, useSnackbar } from '../ui';
import { mergeConflict } from './lessonConflict';
import { createEmptySection, type LessonFormValues, selectFormValues } from './lessonForm';

type LessonEditor = {
  form: UseFormReturn<LessonFormValues>;
  isSaving: boolean;
  /** The version that the form's edits are based on. */
  baseLesson: Lesson | undefined;
  /** The other author's version, while the user has not chosen what to keep. */
  conflictingLesson: Lesson | null;
  save: () => void;
  resolveConflict: (theirFieldNames: string[]) => void;
  dismissConflict: () => void;
};

export function useLessonEditor(lesson: Lesson | undefined, onSaved: () => void): LessonEditor {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError, showMessage } = useSnackbar();
  const { createUuid } = useDevice();
  const [lessonId] = useState(() => lesson?.id ?? createUuid());
  const [baseLesson, setBaseLesson] = useState(lesson);
  const [conflictingLesson, setConflictingLesson] = useState<Lesson | null>(null);
  const [defaultValues] = useState<LessonFormValues>(() =>
    lesson
      ? selectFormValues(lesson)
      : { title: '', topicId: null, sections: [createEmptySection(createUuid())] },
  );
  const form = useForm({ defaultValues });
  const saveMutation = useSaveLesson(lessonId);

  function sendLesson({ title, topicId, sections }: LessonFormValues, baseVersion: number) {
    if (topicId)
      saveMutation.mutate(
        { title, topicId, sections, version: baseVersion },
        { onSuccess: onSaved, onError: handleSaveError },
      );
  }

  async function offerRestoration() {
    const isConfirmed = await confirm({
      title: t('lessons.editor.deletedTitle'),
      message: t('lessons.editor.deletedMessage'),
      confirmLabel: t('lessons.editor.restore'),
    });
    if (isConfirmed) sendLesson(form.getValues(), 0);
  }

  function showInvalidFormula(tex: string, reason = '') {
    const message = t('content.formula.invalid', { tex, reason });
    const index = form.getValues('sections').findIndex(({ body }) => body.includes(tex));
    if (index >= 0) form.setError(`sections.${index}.body`, { message: t('content.errors.invalid_formula') });
    showMessage(message);
  }

  function handleSaveError(error: Error) {
    if (isApiError(error, 'version_conflict')) setConflictingLesson(error.body.current as Lesson);
    else if (isApiError(error, 'lesson_deleted')) void offerRestoration();
    else if (isApiError(error, 'invalid_formula'))
      showInvalidFormula(error.fields?.formula ?? '', error.fields?.reason);
    else if (!applyFieldErrors(error, form)) showError(error);
  }

  /** A collapsed section has no mounted field, so field rules would not check it. */
  function validateAndSend(values: LessonFormValues) {
    const emptyIndex = values.sections.findIndex(({ body }) => !body.trim());
    if (emptyIndex === -1) return sendLesson(values, baseLesson?.version ?? 0);
    form.setError(`sections.${emptyIndex}.body`, { message: t('lessons.editor.bodyRequired') });
    return showMessage(t('lessons.editor.sectionEmpty', { number: emptyIndex + 1 }));
  }

  return {
    form,
    isSaving: saveMutation.isPending,
    baseLesson,
    conflictingLesson,
    save() {
      form.clearErrors();
      void form.handleSubmit(validateAndSend, () => showMessage(t('lessons.editor.incomplete')))();
    },
    resolveConflict(theirFieldNames) {
      if (!conflictingLesson) return;
      form.reset(mergeConflict(form.getValues(), conflictingLesson, theirFieldNames), {
        keepDefaultValues: true,
      });
      setBaseLesson(conflictingLesson);
      setConflictingLesson(null);
    },
    dismissConflict: () => setConflictingLesson(null),
  };
}

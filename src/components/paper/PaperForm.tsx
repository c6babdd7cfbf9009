import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useApiClient, useDevice } from '../../hooks/useAppServices';
import { useIsPickingPages } from '../../hooks/usePagePicker';
import { getSavedPaperExam, usePaperImport } from '../../hooks/usePaperImport';
import { useRefreshPapers } from '../../hooks/usePapers';
import { isApiError } from '../../lib/apiError';
import {
  convertToPaperValues,
  createEmptyPaperValues,
  type PaperFormValues,
  type SavedPaperExam,
} from '../../lib/paper/paperForm';
import type { StackNavigation } from '../../navigation/types';
import { removeRefusedAudience } from '../exams/audience';
import { PublishSheet } from '../exams/PublishSheet';
import {
  applyFieldErrors,
  Button,
  ErrorNotice,
  Fact,
  FormConflictSheet,
  LinearProgress,
  ScreenLayout,
  useDiscardGuard,
  useSnackbar,
} from '../ui';
import { listPaperConflictSections } from './paperConflictSections';
import { PaperFields } from './PaperFields';

export function PaperForm({ initial }: { initial?: SavedPaperExam }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const apiClient = useApiClient();
  const { clock } = useDevice();
  const { showMessage, showError } = useSnackbar();
  const refreshPapers = useRefreshPapers();
  const isPickingPages = useIsPickingPages();
  const { examId, saved, setSaved, save, uploadProgress } = usePaperImport(initial);
  const form = useForm({
    defaultValues: initial ? convertToPaperValues(initial) : createEmptyPaperValues(clock.now()),
  });
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);
  const [isPublishing, setIsPublishing] = useState(false);
  const [conflict, setConflict] = useState<SavedPaperExam | null>(null);
  const isDraft = !saved || saved.exam.status === 'draft';

  function openExamDetail() {
    setIsPublishing(false);
    refreshPapers();
    leaveWithoutPrompt(() => navigation.popTo('ExamDetail', { examId }));
  }

  function finishEditing() {
    showMessage(t(isDraft ? 'exams.builder.draftSaved' : 'exams.builder.changesSaved'));
    openExamDetail();
  }

  function handleSaveError(error: Error, sentValues: PaperFormValues) {
    const audience = removeRefusedAudience(error, sentValues.audience);
    if (audience) {
      form.setValue('audience', audience, { shouldDirty: true });
      save.reset();
      showMessage(t('exams.recovery.audience'));
    } else if (isApiError(error, 'version_conflict')) {
      getSavedPaperExam(apiClient, examId).then(setConflict, showError);
    } else {
      applyFieldErrors(error, form);
    }
  }

  function submitForm(onSaved: () => void) {
    Keyboard.dismiss();
    const onSuccess = (savedExam: SavedPaperExam) => {
      form.reset(convertToPaperValues(savedExam));
      onSaved();
    };
    void form.handleSubmit(
      (values) => save.mutate(values, { onSuccess, onError: handleSaveError }),
      () => showMessage(t('common.validation.checkFields')),
    )();
  }

  function adoptAsSaved(merged: SavedPaperExam) {
    setSaved(merged);
    setConflict(null);
    save.reset();
  }

  const footer = (
    <>
      {isDraft && (
        <Button
          grow
          variant="secondary"
          label={t('exams.builder.saveDraft')}
          disabled={save.isPending || isPickingPages}
          onPress={() => submitForm(finishEditing)}
        />
      )}
      <Button
        grow
        label={t(isDraft ? 'exams.publish.action' : 'exams.builder.saveChanges')}
        loading={save.isPending}
        disabled={isPickingPages}
        onPress={() => submitForm(isDraft ? () => setIsPublishing(true) : finishEditing)}
      />
    </>
  );

  return (
    <ScreenLayout
      headerTitle={t(initial ? 'paper.import.editTitle' : 'paper.import.title')}
      belowHeader={
        uploadProgress === null ? (
          save.isError && <ErrorNotice error={save.error} />
        ) : (
          <UploadProgress progress={uploadProgress} />
        )
      }
      footer={footer}
    >
      <FormProvider {...form}>
        <PaperFields saved={saved} isSaving={save.isPending} />
      </FormProvider>
      {isPublishing && saved && (
        <PublishSheet exam={saved.exam} onPublished={openExamDetail} onClose={() => setIsPublishing(false)} />
      )}
      {conflict && (
        <FormConflictSheet
          form={form}
          sections={listPaperConflictSections()}
          // A new exam conflicts with its own first save when that response was lost.
          originalValues={convertToPaperValues(saved ?? conflict)}
          theirValues={convertToPaperValues(conflict)}
          editorName={conflict.exam.updatedByName}
          onMerged={() => adoptAsSaved(conflict)}
          onClose={() => setConflict(null)}
        />
      )}
    </ScreenLayout>
  );
}

function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const label = t(progress < 1 ? 'paper.import.uploading' : 'paper.import.rendering');

  return (
    <>
      <Fact icon="upload" color="primary" label={label} />
      <LinearProgress progress={progress} label={label} />
    </>
  );
}

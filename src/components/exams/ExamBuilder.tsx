import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useApiClient, useDevice } from '../../hooks/useAppServices';
import { useSaveExam } from '../../hooks/useExams';
import { getFieldErrorMessages } from '../../i18n/errorMessages';
import { isApiError } from '../../lib/apiError';
import { getExamWithQuestions, type Exam, type ExamWithQuestions } from '../../lib/examsApi';
import type { StackNavigation } from '../../navigation/types';
import {
  applyFieldErrors,
  Button,
  describeInvalidForm,
  ErrorNotice,
  FormConflictSheet,
  Notice,
  ScreenLayout,
  useDiscardGuard,
  useSnackbar,
} from '../ui';
import { listExamConflictSections } from './examConflictSections';
import { ExamFields } from './ExamFields';
import { buildExamInput, convertToExamValues, type ExamFormValues } from './examForm';
import { PublishSheet } from './PublishSheet';
import { findSaveRecovery, type BaseVersion } from './saveRecovery';
import { useReleaseConfirmation } from './useReleaseConfirmation';

type Props = { initialValues: ExamFormValues; exam?: Exam };

export function ExamBuilder({ initialValues, exam }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const apiClient = useApiClient();
  const device = useDevice();
  const confirmRelease = useReleaseConfirmation();
  const { showMessage, showError } = useSnackbar();
  const saveExam = useSaveExam();

  const [examId] = useState(() => exam?.id ?? device.createUuid());
  const [base, setBase] = useState<BaseVersion>({ exam, values: initialValues });
  const [recoveryMessage, setRecoveryMessage] = useState<string>();
  const [conflict, setConflict] = useState<ExamWithQuestions | null>(null);
  const [examToPublish, setExamToPublish] = useState<Exam | null>(null);
  const form = useForm({ defaultValues: initialValues });
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);
  const isDraft = !base.exam || base.exam.status === 'draft';

  function openExamDetail() {
    setExamToPublish(null);
    leaveWithoutPrompt(() => navigation.popTo('ExamDetail', { examId }));
  }

  function handleSaveError(error: Error, sentValues: ExamFormValues) {
    const recovery = findSaveRecovery(error, sentValues, base);
    setRecoveryMessage(recovery?.message);
    if (recovery) {
      form.reset({ ...form.getValues(), ...recovery.changes }, { keepDefaultValues: true });
      setBase(recovery.base ?? base);
    } else if (isApiError(error, 'version_conflict')) {
      // The 409 body has the other author's question IDs only, and the comparison shows their stems.
      getExamWithQuestions(apiClient, examId).then(setConflict, showError);
    } else {
      applyFieldErrors(error, form);
    }
  }

  async function save(values: ExamFormValues, onSaved: (savedExam: Exam) => void) {
    Keyboard.dismiss();
    if (base.exam && !(await confirmRelease(base.exam, values))) return;
    saveExam.mutate(
      { id: examId, input: buildExamInput(values, base.exam?.version ?? 0) },
      {
        onSuccess: (savedExam) => {
          setBase({ exam: savedExam, values });
          form.reset(values, { keepValues: true });
          onSaved(savedExam);
        },
        onError: (error) => handleSaveError(error, values),
      },
    );
  }

  function submitForm(onSaved: (savedExam: Exam) => void) {
    void form.handleSubmit(
      (values) => save(values, onSaved),
      (errors) => showMessage(describeInvalidForm(errors)),
    )();
  }

  function finishEditing() {
    showMessage(t(isDraft ? 'exams.builder.draftSaved' : 'exams.builder.changesSaved'));
    openExamDetail();
  }

  function adoptAsBase(merged: ExamWithQuestions) {
    setBase({ exam: merged.exam, values: convertToExamValues(merged) });
    setConflict(null);
    saveExam.reset();
  }

  const footer = isDraft ? (
    <>
      <Button
        grow
        variant="secondary"
        label={t('exams.builder.saveDraft')}
        disabled={saveExam.isPending}
        onPress={() => submitForm(finishEditing)}
      />
      <Button
        grow
        label={t('exams.publish.action')}
        loading={saveExam.isPending}
        onPress={() => submitForm(setExamToPublish)}
      />
    </>
  ) : (
    <Button
      grow
      label={t('exams.builder.saveChanges')}
      loading={saveExam.isPending || form.formState.isSubmitting}
      onPress={() => submitForm(finishEditing)}
    />
  );

  return (
    <ScreenLayout
      headerTitle={t(exam ? 'exams.builder.editTitle' : 'exams.builder.newTitle')}
      belowHeader={
        saveExam.isError && <SaveErrorNotice error={saveExam.error} recoveryMessage={recoveryMessage} />
      }
      footer={footer}
    >
      <ExamFields control={form.control} examId={examId} savedExam={base.exam} />
      {examToPublish && (
        <PublishSheet
          exam={examToPublish}
          onPublished={openExamDetail}
          onClose={() => setExamToPublish(null)}
        />
      )}
      {conflict && (
        <FormConflictSheet
          form={form}
          sections={listExamConflictSections()}
          originalValues={base.values}
          theirValues={convertToExamValues(conflict)}
          editorName={conflict.exam.updatedByName}
          onMerged={() => adoptAsBase(conflict)}
          onClose={() => setConflict(null)}
        />
      )}
    </ScreenLayout>
  );
}

function SaveErrorNotice({ error, recoveryMessage }: { error: Error; recoveryMessage: string | undefined }) {
  const { t } = useTranslation();
  if (recoveryMessage)
    return <Notice tone="warning" title={t('exams.recovery.title')} message={recoveryMessage} />;

  // The question list has no error text of its own.
  const message = getFieldErrorMessages(error).questionIds;
  return message ? <Notice tone="danger" message={message} /> : <ErrorNotice error={error} />;
}

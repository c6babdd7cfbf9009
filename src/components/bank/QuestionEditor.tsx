import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDevice } from '../../hooks/useAppServices';
import { useSaveQuestion } from '../../hooks/useQuestions';
import { useTopics } from '../../hooks/useTopics';
import { isApiError } from '../../lib/apiError';
import type { Question } from '../../lib/questionsApi';
import { formatRelativeTime } from '../../utils/dates';
import {
  applyFieldErrors,
  Button,
  describeInvalidForm,
  ErrorNotice,
  Fact,
  FormConflictSheet,
  Notice,
  ScreenLayout,
  useDiscardGuard,
  useSnackbar,
} from '../ui';
import { listQuestionConflictSections } from './questionConflictSections';
import { QuestionFields } from './QuestionFields';
import {
  buildQuestionInput,
  convertToQuestionValues,
  createEmptyQuestionValues,
  type QuestionFormValues,
} from './questionForm';
import { QuestionMenu } from './QuestionMenu';
import { QuestionPreviewSheet } from './QuestionPreviewSheet';

type Props = {
  question?: Question;
  /** Starts a new question from the content of `question` instead of editing it. */
  isCopy?: boolean;
  /** The topic that a new question starts with. */
  topicId?: string;
};

export function QuestionEditor({ question, isCopy, topicId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const { showMessage } = useSnackbar();
  const { data: topics = [] } = useTopics();
  const saveQuestion = useSaveQuestion();

  // The server's version that the form's edits apply to; undefined until a new question is saved.
  const [baseQuestion, setBaseQuestion] = useState(isCopy ? undefined : question);
  const [newQuestionId] = useState(() => device.createUuid());
  const [conflictingQuestion, setConflictingQuestion] = useState<Question | null>(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useForm({
    defaultValues: question
      ? convertToQuestionValues(question)
      : { ...createEmptyQuestionValues(), topicId: topicId ?? null },
  });
  const baseValues = baseQuestion ? convertToQuestionValues(baseQuestion) : createEmptyQuestionValues();
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);

  function closeEditor(message: string) {
    showMessage(message);
    leaveWithoutPrompt(() => navigation.goBack());
  }

  function handleSaveError(error: Error) {
    if (isApiError(error, 'version_conflict')) setConflictingQuestion(error.body.current as Question);
    else applyFieldErrors(error, form);
  }

  function save(values: QuestionFormValues) {
    Keyboard.dismiss();
    saveQuestion.mutate(
      {
        id: baseQuestion?.id ?? newQuestionId,
        input: buildQuestionInput(values, baseQuestion?.version ?? 0),
      },
      { onSuccess: () => closeEditor(t('bank.editor.saved')), onError: handleSaveError },
    );
  }

  function adoptAsBase(mergedQuestion: Question) {
    setBaseQuestion(mergedQuestion);
    setConflictingQuestion(null);
    saveQuestion.reset();
  }

  function openPreview() {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <ScreenLayout
      headerTitle={t(baseQuestion ? 'bank.editor.editTitle' : 'bank.editor.newTitle')}
      headerRight={
        baseQuestion && (
          <QuestionMenu question={baseQuestion} onDeleted={() => closeEditor(t('bank.editor.deleted'))} />
        )
      }
      belowHeader={saveQuestion.isError && <ErrorNotice error={saveQuestion.error} />}
      footer={
        <>
          <Button grow variant="secondary" icon="show" label={t('common.preview')} onPress={openPreview} />
          <Button
            grow
            label={t('common.save')}
            loading={saveQuestion.isPending}
            onPress={form.handleSubmit(save, (errors) => showMessage(describeInvalidForm(errors)))}
          />
        </>
      }
    >
      {baseQuestion && (
        <Fact
          icon="history"
          label={t('common.lastEditedBy', {
            name: baseQuestion.updatedByName,
            time: formatRelativeTime(baseQuestion.updatedAt),
          })}
        />
      )}
      {baseQuestion?.isInOpenExam && (
        <Notice
          tone="warning"
          title={t('bank.editor.inOpenExam')}
          message={t('bank.editor.inOpenExamMessage')}
        />
      )}
      <QuestionFields control={form.control} />

      {isPreviewOpen && (
        <QuestionPreviewSheet values={form.getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
      {conflictingQuestion && (
        <FormConflictSheet
          form={form}
          sections={listQuestionConflictSections(
            topics,
            baseValues,
            convertToQuestionValues(conflictingQuestion),
          )}
          originalValues={baseValues}
          theirValues={convertToQuestionValues(conflictingQuestion)}
          editorName={conflictingQuestion.updatedByName}
          onMerged={() => adoptAsBase(conflictingQuestion)}
          onClose={() => setConflictingQuestion(null)}
        />
      )}
    </ScreenLayout>
  );
}

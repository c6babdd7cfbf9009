import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useExposedQuestions } from '../../hooks/useExams';
import { MAX_EXAM_QUESTION_COUNT } from '../../lib/examsApi';
import { moveItem } from '../../utils/arrays';
import { formatNumber } from '../../utils/numbers';
import { Button, Notice, Row, SectionHeading, Stack, Text } from '../ui';
import type { ExamFormValues } from './examForm';
import { PickedQuestionCard } from './PickedQuestionCard';
import { QuestionPickerSheet } from './QuestionPickerSheet';
import { RandomQuestionsSheet } from './RandomQuestionsSheet';

// An exam has up to 500 questions, and the form is not virtualized.
const VISIBLE_COUNT_STEP = 10;

type Props = { control: Control<ExamFormValues>; examId: string; isLocked: boolean };

export function ExamQuestionsField({ control, examId, isLocked }: Props) {
  const { t } = useTranslation();
  const { value: questions, onChange } = useController({ control, name: 'questions' }).field;
  const audience = useWatch({ control, name: 'audience' });
  const [openSheet, setOpenSheet] = useState<'picker' | 'random' | null>(null);
  const [visibleCount, setVisibleCount] = useState(VISIBLE_COUNT_STEP);

  const exposedQuery = useExposedQuestions({
    examId,
    questionIds: questions.map(({ id }) => id).sort(),
    ...audience,
  });
  const exposingExamTitles = new Map(
    exposedQuery.data?.map(({ questionId, examTitle }) => [questionId, examTitle]),
  );
  const exposedCount = questions.filter(({ id }) => exposingExamTitles.has(id)).length;
  const totalMarks = Number(formatNumber(questions.reduce((sum, { marks }) => sum + marks, 0)));
  const sheetProps = { value: questions, onChange, onClose: () => setOpenSheet(null) };

  function moveQuestion(fromIndex: number, toIndex: number) {
    setVisibleCount(Math.max(visibleCount, toIndex + 1));
    onChange(moveItem(questions, fromIndex, toIndex));
  }

  return (
    <Stack gap="sm">
      <SectionHeading title={t('exams.sections.questions')} />
      <Text variant="caption" color="textSecondary">
        {questions.length > 0
          ? `${t('common.questions', { count: questions.length })} · ${t('common.marks', { count: totalMarks })}`
          : t('exams.builder.noQuestions')}
      </Text>
      {exposedCount > 0 && (
        <Notice
          tone="warning"
          icon="show"
          title={t('exams.builder.exposed', { count: exposedCount })}
          message={t('exams.builder.exposedMessage')}
        />
      )}
      {exposedQuery.isError && (
        <Notice
          tone="neutral"
          message={t('exams.builder.exposedCheckFailed')}
          action={{ label: t('common.retry'), onPress: exposedQuery.refetch }}
        />
      )}

      {questions.slice(0, visibleCount).map((question, index) => (
        <PickedQuestionCard
          key={question.id}
          question={question}
          index={index}
          isLast={index === questions.length - 1}
          isLocked={isLocked}
          exposingExamTitle={exposingExamTitles.get(question.id)}
          onMove={(toIndex) => moveQuestion(index, toIndex)}
          onRemove={() => onChange(questions.filter(({ id }) => id !== question.id))}
        />
      ))}
      {questions.length > visibleCount && (
        <Button
          compact
          variant="text"
          trailingIcon="down"
          label={t('exams.builder.showMore', { count: questions.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount * 2 + VISIBLE_COUNT_STEP)}
        />
      )}

      {!isLocked && (
        <Row>
          <Button
            grow
            compact
            variant="tonal"
            icon="add"
            label={t('exams.builder.pickQuestions')}
            onPress={() => setOpenSheet('picker')}
          />
          <Button
            compact
            variant="tonal"
            icon="random"
            label={t('exams.random.open')}
            disabled={questions.length >= MAX_EXAM_QUESTION_COUNT}
            onPress={() => setOpenSheet('random')}
          />
        </Row>
      )}
      {openSheet === 'picker' && <QuestionPickerSheet {...sheetProps} />}
      {openSheet === 'random' && <RandomQuestionsSheet {...sheetProps} />}
    </Stack>
  );
}

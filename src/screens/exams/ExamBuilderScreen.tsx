import { useTranslation } from 'react-i18next';

import { ExamBuilder } from '../../components/exams/ExamBuilder';
import { convertToExamValues, createCopyTitle, createEmptyExamValues } from '../../components/exams/examForm';
import { QueryPlaceholder, ScreenLayout } from '../../components/ui';
import { useDevice } from '../../hooks/useAppServices';
import { useExamForEditing } from '../../hooks/useExams';
import type { StackScreenProps } from '../../navigation/types';

export function ExamBuilderScreen({ route }: StackScreenProps<'ExamBuilder'>) {
  const { clock } = useDevice();
  const { examId, isCopy } = route.params ?? {};
  if (examId) return <SavedExamBuilder key={examId} examId={examId} isCopy={isCopy} />;
  return <ExamBuilder initialValues={createEmptyExamValues(clock.now())} />;
}

function SavedExamBuilder({ examId, isCopy }: { examId: string; isCopy?: boolean }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const examQuery = useExamForEditing(examId);

  if (!examQuery.data) {
    return (
      <ScreenLayout headerTitle={t(isCopy ? 'exams.builder.newTitle' : 'exams.builder.editTitle')}>
        <QueryPlaceholder query={examQuery} />
      </ScreenLayout>
    );
  }

  const values = convertToExamValues(examQuery.data);
  if (!isCopy) return <ExamBuilder initialValues={values} exam={examQuery.data.exam} />;

  const { opensAt, closesAt } = createEmptyExamValues(clock.now());
  return (
    <ExamBuilder
      initialValues={{
        ...values,
        opensAt,
        closesAt,
        title: createCopyTitle(values.title),
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { QuestionEditor } from '../../components/bank/QuestionEditor';
import { QueryPlaceholder, ScreenLayout } from '../../components/ui';
import { useQuestionForEditing } from '../../hooks/useQuestions';
import type { StackScreenProps } from '../../navigation/types';

export function QuestionEditorScreen({ route }: StackScreenProps<'QuestionEditor'>) {
  const { questionId, isCopy, topicId } = route.params ?? {};
  return questionId ? (
    <SavedQuestionEditor key={questionId} questionId={questionId} isCopy={isCopy} />
  ) : (
    <QuestionEditor topicId={topicId} />
  );
}

function SavedQuestionEditor({ questionId, isCopy }: { questionId: string; isCopy?: boolean }) {
  const { t } = useTranslation();
  const questionQuery = useQuestionForEditing(questionId);
  if (questionQuery.data) return <QuestionEditor question={questionQuery.data} isCopy={isCopy} />;

  return (
    <ScreenLayout headerTitle={t(isCopy ? 'bank.editor.newTitle' : 'bank.editor.editTitle')}>
      <QueryPlaceholder query={questionQuery} />
    </ScreenLayout>
  );
}

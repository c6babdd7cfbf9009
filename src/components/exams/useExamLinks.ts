import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import type { Exam } from '../../lib/examsApi';
import type { IconName } from '../../theme';
import { getExamPhase } from './examPhases';

export type ExamLink = { label: string; description: string; icon: IconName; onPress: () => void };

type ExamLinks = { edit: ExamLink; main: ExamLink; others: ExamLink[] };

/** The screens that apply to `exam` and the member's role. `main` is the one most useful in its phase. */
export function useExamLinks(exam: Exam): ExamLinks {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const params = { examId: exam.id };
  const phase = getExamPhase(exam);

  function createLink(
    name: 'edit' | 'monitor' | 'handIns' | 'paper' | 'gradebook' | 'analysis',
    icon: IconName,
    onPress: () => void,
  ): ExamLink {
    return {
      label: t(`exams.links.${name}.label`),
      description: t(`exams.links.${name}.description`),
      icon,
      onPress,
    };
  }

  const gradebook = createLink('gradebook', 'gradebook', () => navigation.navigate('Gradebook', params));

  if (exam.kind === 'paper') {
    const edit = createLink('edit', 'edit', () => navigation.navigate('PaperImport', params));
    if (phase === 'draft') return { edit, main: edit, others: [] };

    const handIns = createLink('handIns', 'inbox', () => navigation.navigate('PaperHandIns', params));
    const paper = createLink('paper', 'paper', () => navigation.navigate('PaperExam', params));
    return { edit, main: handIns, others: [gradebook, paper] };
  }

  const edit = createLink('edit', 'edit', () => navigation.navigate('ExamBuilder', params));
  const analysis = createLink('analysis', 'analysis', () => navigation.navigate('QuestionAnalysis', params));
  const monitor = createLink('monitor', 'monitor', () => navigation.navigate('LiveMonitor', params));
  const adminLinks = role === 'admin' ? [monitor] : [];

  if (phase === 'draft') return { edit, main: edit, others: [] };
  if (phase === 'scheduled') return { edit, main: edit, others: adminLinks };
  if (phase === 'open' && role === 'admin') return { edit, main: monitor, others: [gradebook, analysis] };
  return { edit, main: gradebook, others: [analysis, ...adminLinks] };
}

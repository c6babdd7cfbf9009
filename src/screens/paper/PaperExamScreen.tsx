import { CandidatePaperView } from '../../components/paper/CandidatePaperView';
import { StaffPaperView } from '../../components/paper/StaffPaperView';
import { useMember } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/types';

export function PaperExamScreen({ route }: StackScreenProps<'PaperExam'>) {
  const { examId } = route.params;
  return useMember().role === 'candidate' ? (
    <CandidatePaperView examId={examId} />
  ) : (
    <StaffPaperView examId={examId} />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CandidateExam } from '../../lib/attemptsApi';
import { SectionHeading } from '../ui';
import { CandidateExamRow } from './CandidateExamRow';

type Props = { title: string; exams: CandidateExam[]; collapsedCount?: number };

export function ExamSection({ title, exams, collapsedCount = Infinity }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (exams.length === 0) return null;

  const visibleExams = isExpanded ? exams : exams.slice(0, collapsedCount);
  const expandAction = { label: t('player.home.showAll'), onPress: () => setIsExpanded(true) };

  return (
    <>
      <SectionHeading title={title} action={visibleExams.length < exams.length ? expandAction : undefined} />
      {visibleExams.map((exam) => (
        <CandidateExamRow key={exam.id} exam={exam} />
      ))}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useApiClient, useDevice } from '../../hooks/useAppServices';
import { getExam, type Exam } from '../../lib/examsApi';
import { useConfirm } from '../ui';
import type { ExamFormValues } from './examForm';
import { isExtended, isExtendedAfterRelease, isReleasedSooner } from './releaseRisks';

/** Returns a function that asks before a save that can expose the key, and resolves to whether to save. */
export function useReleaseConfirmation(): (exam: Exam, values: ExamFormValues) => Promise<boolean> {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { clock } = useDevice();
  const confirm = useConfirm();

  function confirmRisk(risk: 'extension' | 'earlierRelease'): Promise<boolean> {
    return confirm({
      title: t(`exams.${risk}.title`),
      message: t(`exams.${risk}.message`),
      confirmLabel: t(`exams.${risk}.confirm`),
      destructive: true,
    });
  }

  return async (exam, values) => {
    if (isReleasedSooner(exam, values, clock.now()) && !(await confirmRisk('earlierRelease'))) return false;
    if (exam.status === 'draft' || !isExtended(exam, values)) return true;

    // The key may have been released since the builder opened. If this request fails, the save reports why.
    const latestExam = await getExam(apiClient, exam.id).catch(() => exam);
    return !isExtendedAfterRelease(latestExam, values) || confirmRisk('extension');
  };
}

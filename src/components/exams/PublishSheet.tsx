import { useTranslation } from 'react-i18next';

import { useExamOverlaps, usePublishExam } from '../../hooks/useExams';
import type { Exam } from '../../lib/examsApi';
import { formatDateTimeWithZone } from '../../utils/dates';
import { playSuccessHaptic } from '../../utils/haptics';
import { BottomSheet, Button, ErrorNotice, Notice, useSnackbar } from '../ui';
import { getModePreset } from './examForm';
import { PublishChecklist } from './PublishChecklist';

type Props = { exam: Exam; onPublished: () => void; onClose: () => void };

/** Lists what blocks publishing a saved draft, or asks for the final confirmation. */
export function PublishSheet({ exam, onPublished, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const publishExam = usePublishExam();
  const preset = getModePreset(exam);
  const isReady = exam.publishBlockers.length === 0;
  const overlapsQuery = useExamOverlaps(exam.id, isReady && exam.kind === 'online');

  function handlePublished() {
    playSuccessHaptic();
    showMessage(t('exams.publish.published'));
    onPublished();
  }

  return (
    <BottomSheet
      visible
      title={t(isReady ? 'exams.publish.readyTitle' : 'exams.publish.blockedTitle')}
      onClose={onClose}
      footer={
        isReady ? (
          <Button
            grow
            icon="send"
            label={t('exams.publish.confirm')}
            loading={publishExam.isPending || overlapsQuery.isLoading}
            onPress={() => publishExam.mutate(exam.id, { onSuccess: handlePublished })}
          />
        ) : (
          <Button grow variant="secondary" label={t('common.discardChanges.keepEditing')} onPress={onClose} />
        )
      }
    >
      {overlapsQuery.data?.map(({ examId, title, sharedQuestionCount }) => (
        <Notice
          key={examId}
          tone="danger"
          icon="show"
          title={t('exams.publish.overlapTitle', { title })}
          message={t('exams.publish.overlap', { count: sharedQuestionCount })}
        />
      ))}
      {overlapsQuery.isError && (
        <Notice
          tone="neutral"
          message={t('exams.publish.overlapCheckFailed')}
          action={{ label: t('common.retry'), onPress: overlapsQuery.refetch }}
        />
      )}
      <PublishChecklist exam={exam} />
      {isReady && preset && (
        <Notice
          tone="neutral"
          icon={preset === 'formal' ? 'lock' : 'show'}
          message={t(`exams.presets.${preset}.description`)}
        />
      )}
      {isReady ? (
        <Notice
          icon="mail"
          message={t('exams.publish.summary', {
            count: exam.candidateCount,
            opensAt: formatDateTimeWithZone(exam.opensAt),
            closesAt: formatDateTimeWithZone(exam.closesAt),
          })}
        />
      ) : (
        <Notice tone="neutral" icon="saved" message={t('exams.publish.draftKept')} />
      )}
      <ErrorNotice error={publishExam.error} />
    </BottomSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamMenu } from '../../components/exams/ExamMenu';
import { getExamPhase, PHASE_APPEARANCES } from '../../components/exams/examPhases';
import { ExamSettingsCard } from '../../components/exams/ExamSettingsCard';
import { PublishChecklist } from '../../components/exams/PublishChecklist';
import { PublishSheet } from '../../components/exams/PublishSheet';
import { useExamLinks } from '../../components/exams/useExamLinks';
import {
  Button,
  Card,
  Fact,
  ListRow,
  QueryPlaceholder,
  Row,
  ScreenLayout,
  SectionHeading,
  StatTile,
  StatusPill,
} from '../../components/ui';
import { useExam } from '../../hooks/useExams';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { Exam } from '../../lib/examsApi';
import type { StackScreenProps } from '../../navigation/types';
import { formatRelativeTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

export function ExamDetailScreen({ route }: StackScreenProps<'ExamDetail'>) {
  const { t } = useTranslation();
  const examQuery = useExam(route.params.examId);
  useRefetchOnFocus(['exams']);
  if (examQuery.data) return <LoadedExamDetail exam={examQuery.data} onRefresh={examQuery.refetch} />;

  return (
    <ScreenLayout headerTitle={t('exams.detail.title')}>
      <QueryPlaceholder query={examQuery} />
    </ScreenLayout>
  );
}

function LoadedExamDetail({ exam, onRefresh }: { exam: Exam; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const { edit, main, others } = useExamLinks(exam);
  const [isPublishing, setIsPublishing] = useState(false);
  const phase = getExamPhase(exam);
  const canPublish = phase === 'draft' && exam.publishBlockers.length === 0;
  const closePublishSheet = () => setIsPublishing(false);

  return (
    <ScreenLayout
      headerTitle={t(`exams.kinds.${exam.kind}`)}
      headerRight={<ExamMenu exam={exam} onEdit={edit.onPress} />}
      title={exam.title}
      onRefresh={onRefresh}
      footer={
        <>
          <Button
            grow
            variant={canPublish ? 'secondary' : 'primary'}
            label={main.label}
            icon={main.icon}
            onPress={main.onPress}
          />
          {canPublish && (
            <Button grow label={t('exams.publish.action')} onPress={() => setIsPublishing(true)} />
          )}
        </>
      }
    >
      <Row wrap>
        <StatusPill label={t(`exams.phases.${phase}`)} {...PHASE_APPEARANCES[phase]} />
        {exam.hasReleasedAnswers && <StatusPill icon="show" label={t('exams.detail.answersReleased')} />}
      </Row>
      <Row>
        {exam.kind === 'paper' ? (
          <StatTile value={exam.paperPageCount} label={t('exams.detail.pages')} />
        ) : (
          <StatTile value={exam.questionCount} label={t('exams.sections.questions')} />
        )}
        <StatTile value={formatNumber(exam.totalMarks)} label={t('exams.detail.marks')} />
        <StatTile value={exam.candidateCount} label={t('exams.audience.label')} />
      </Row>

      {phase === 'draft' && (
        <>
          <SectionHeading title={t(canPublish ? 'exams.publish.readyTitle' : 'exams.publish.blockedTitle')} />
          <Card>
            <PublishChecklist exam={exam} />
          </Card>
        </>
      )}
      {others.map(({ label, description, icon, onPress }) => (
        <ListRow key={label} icon={icon} title={label} subtitle={description} onPress={onPress} />
      ))}

      <SectionHeading
        title={t('exams.detail.settings')}
        action={main === edit ? undefined : { label: t('common.edit'), onPress: edit.onPress }}
      />
      <ExamSettingsCard exam={exam} />
      <Fact
        icon="history"
        label={t('common.lastEditedBy', {
          name: exam.updatedByName,
          time: formatRelativeTime(exam.updatedAt),
        })}
      />
      {isPublishing && (
        <PublishSheet exam={exam} onPublished={closePublishSheet} onClose={closePublishSheet} />
      )}
    </ScreenLayout>
  );
}

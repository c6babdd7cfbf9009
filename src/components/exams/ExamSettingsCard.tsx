import { useTranslation } from 'react-i18next';

import type { Exam } from '../../lib/examsApi';
import { formatDateTimeWithZone } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { formatPercent } from '../../utils/numbers';
import { Card, DetailRow, Divider, Row, StatusPill } from '../ui';
import { RULE_SWITCHES } from './examForm';

export function ExamSettingsCard({ exam }: { exam: Exam }) {
  const { t } = useTranslation();

  return (
    <Card>
      <DetailRow label={t('exams.fields.opensAt')} value={formatDateTimeWithZone(exam.opensAt)} />
      <DetailRow label={t('exams.fields.closesAt')} value={formatDateTimeWithZone(exam.closesAt)} />
      {exam.kind === 'online' && <OnlineSettings exam={exam} />}
    </Card>
  );
}

function OnlineSettings({ exam }: { exam: Exam }) {
  const { t } = useTranslation();
  const { answerRelease, learnModeAvailability, passPercent, negativeMarkPercent } = exam;
  const enabledRules = RULE_SWITCHES.filter((rule) => exam[rule]);

  return (
    <>
      <DetailRow label={t('exams.detail.duration')} value={formatDuration(exam.durationMin * 60)} />
      <DetailRow label={t('exams.fields.maxAttempts')} value={String(exam.maxAttempts)} />
      <Divider />
      <DetailRow
        label={t('exams.fields.answerRelease')}
        value={answerRelease ? t(`exams.answerRelease.${answerRelease}`) : t('exams.detail.notChosen')}
      />
      <DetailRow
        label={t('exams.fields.learnMode')}
        value={
          learnModeAvailability ? t(`exams.learnMode.${learnModeAvailability}`) : t('exams.detail.notChosen')
        }
      />
      <DetailRow
        label={t('exams.detail.passMark')}
        value={passPercent === null ? t('exams.off') : formatPercent(passPercent)}
      />
      <DetailRow
        label={t('exams.detail.negativeMarking')}
        value={negativeMarkPercent === 0 ? t('exams.off') : formatPercent(negativeMarkPercent)}
      />
      {enabledRules.length > 0 && (
        <Row wrap>
          {enabledRules.map((rule) => (
            <StatusPill key={rule} icon="check" label={t(`exams.fields.${rule}`)} />
          ))}
        </Row>
      )}
    </>
  );
}

import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../lib/examFields';
import type { Exam } from '../../lib/examsApi';
import {
  Card,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  Notice,
  Row,
  SectionHeading,
  Stack,
  Stepper,
  Text,
} from '../ui';
import { CandidatePicker } from './CandidatePicker';
import { RULE_SWITCHES, type ExamFormValues } from './examForm';
import { ExamQuestionsField } from './ExamQuestionsField';
import { ExamWindowFields } from './ExamWindowFields';
import { ModeRulesField } from './ModeRulesField';
import { isExtendedAfterRelease } from './releaseRisks';

const MAX_DURATION_MIN = 600;
const MAX_ATTEMPT_COUNT = 10;

type Props = { control: Control<ExamFormValues>; examId: string; savedExam: Exam | undefined };

export function ExamFields({ control, examId, savedExam }: Props) {
  const { t } = useTranslation();
  const isLocked = savedExam?.isLocked ?? false;
  const percentProps = {
    control,
    min: 0,
    max: 100,
    required: false,
    editable: !isLocked,
    placeholder: t('exams.off'),
  };

  return (
    <Stack gap="lg">
      {isLocked && (
        <Notice
          icon="lock"
          title={t('exams.builder.lockedTitle')}
          message={t('exams.builder.lockedMessage')}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: (title) => title.trim() !== '' || t('exams.builder.titleRequired') }}
        label={t('exams.fields.title')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="audience"
        render={({ field }) => <CandidatePicker value={field.value} onChange={field.onChange} />}
      />
      <ExamQuestionsField control={control} examId={examId} isLocked={isLocked} />

      <SectionHeading title={t('exams.sections.modeRules')} />
      <Controller
        control={control}
        name="modeRules"
        render={({ field }) => <ModeRulesField value={field.value} onChange={field.onChange} />}
      />

      <SectionHeading title={t('exams.sections.schedule')} />
      <ScheduleFields control={control} savedExam={savedExam} />

      <SectionHeading title={t('exams.sections.rules')} />
      <Card>
        {RULE_SWITCHES.map((name) => (
          <FormSwitchRow
            key={name}
            control={control}
            name={name}
            label={t(`exams.fields.${name}`)}
            description={t(`exams.hints.${name}`)}
          />
        ))}
      </Card>

      <SectionHeading title={t('exams.sections.scoring')} />
      <FormNumberField
        {...percentProps}
        name="passPercent"
        label={t('exams.fields.passPercent')}
        hint={t('exams.hints.passPercent')}
      />
      <FormNumberField
        {...percentProps}
        name="negativeMarkPercent"
        label={t('exams.fields.negativeMarkPercent')}
        hint={t('exams.hints.negativeMarkPercent')}
      />
    </Stack>
  );
}

function ScheduleFields({ control, savedExam }: Omit<Props, 'examId'>) {
  const { t } = useTranslation();
  const [closesAt, maxAttempts] = useWatch({ control, name: ['closesAt', 'maxAttempts'] });

  return (
    <>
      <ExamWindowFields
        control={control}
        closingLabel={t('exams.fields.closesAt')}
        closingHint={t('exams.hints.closesAt')}
      />
      <FormNumberField
        control={control}
        name="durationMin"
        integer
        min={1}
        max={MAX_DURATION_MIN}
        label={t('exams.fields.durationMin')}
      />
      <Row>
        <Stack gap="xs" style={styles.attemptsLabel}>
          <Text variant="label">{t('exams.fields.maxAttempts')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('exams.hints.maxAttempts')}
          </Text>
        </Stack>
        <Controller
          control={control}
          name="maxAttempts"
          render={({ field }) => (
            <Stepper
              label={t('exams.fields.maxAttempts')}
              value={field.value}
              onChange={field.onChange}
              min={1}
              max={MAX_ATTEMPT_COUNT}
            />
          )}
        />
      </Row>
      {isExtendedAfterRelease(savedExam, { closesAt, maxAttempts }) && (
        <Notice tone="warning" title={t('exams.extension.title')} message={t('exams.extension.message')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attemptsLabel: { flex: 1 },
});

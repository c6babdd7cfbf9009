import { useTranslation } from 'react-i18next';

import type { IconName } from '../../theme';
import { ChoiceCards, FieldFrame, SegmentedControl, Stack } from '../ui';
import { getModePreset, MODE_PRESETS, type ModePreset, type ModeRules } from './examForm';

const PRESET_OPTIONS: { value: ModePreset; icon: IconName }[] = [
  { value: 'formal', icon: 'lock' },
  { value: 'classTest', icon: 'exam' },
  { value: 'practice', icon: 'learn' },
];
const ANSWER_RELEASES = ['afterSubmit', 'afterClose'] as const;
const LEARN_MODE_AVAILABILITIES = ['never', 'afterRelease', 'always'] as const;

type Props = { value: ModeRules; onChange: (modeRules: ModeRules) => void };

export function ModeRulesField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const preset = getModePreset(value);

  return (
    <Stack>
      <ChoiceCards
        label={t('exams.sections.modeRules')}
        value={preset}
        onChange={(nextPreset) => onChange(MODE_PRESETS[nextPreset])}
        options={PRESET_OPTIONS.map((option) => ({
          ...option,
          label: t(`exams.presets.${option.value}.label`),
          description: t(`exams.presets.${option.value}.description`),
        }))}
      />
      {preset && (
        <>
          <FieldFrame label={t('exams.fields.answerRelease')}>
            <SegmentedControl
              label={t('exams.fields.answerRelease')}
              value={value.answerRelease}
              onChange={(answerRelease) => onChange({ ...value, answerRelease })}
              options={ANSWER_RELEASES.map((release) => ({
                value: release,
                label: t(`exams.answerRelease.${release}`),
              }))}
            />
          </FieldFrame>
          <FieldFrame
            label={t('exams.fields.learnMode')}
            hint={value.learnModeAvailability === 'always' ? t('exams.builder.learnAlwaysHint') : undefined}
          >
            <SegmentedControl
              label={t('exams.fields.learnMode')}
              value={value.learnModeAvailability}
              onChange={(learnModeAvailability) => onChange({ ...value, learnModeAvailability })}
              options={LEARN_MODE_AVAILABILITIES.map((availability) => ({
                value: availability,
                label: t(`exams.learnMode.${availability}`),
              }))}
            />
          </FieldFrame>
        </>
      )}
    </Stack>
  );
}

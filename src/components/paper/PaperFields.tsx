import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiClient } from '../../hooks/useAppServices';
import { useTopics } from '../../hooks/useTopics';
import { MAX_TITLE_LENGTH } from '../../lib/examFields';
import { toViewablePages } from '../../lib/paper/pages';
import type { PaperFormValues, SavedPaperExam } from '../../lib/paper/paperForm';
import { MAX_PAPER_PAGE_COUNT } from '../../lib/papersApi';
import { TopicMultiPicker } from '../bank/TopicPicker';
import { CandidatePicker } from '../exams/CandidatePicker';
import { ExamWindowFields } from '../exams/ExamWindowFields';
import {
  Card,
  FieldMessage,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
  Notice,
  SectionHeading,
  Stack,
} from '../ui';
import { DraftPageEditor } from './DraftPageEditor';
import { PageStrip } from './PageThumbnail';
import { SchemeFields } from './SchemeFields';

const MAX_TOTAL_MARKS = 100_000;

type Props = { saved: SavedPaperExam | undefined; isSaving: boolean };

export function PaperFields({ saved, isSaving }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<PaperFormValues>();
  const [totalMarks, topicIds] = useWatch({ control, name: ['totalMarks', 'topicIds'] });
  const { data: topics = [] } = useTopics();
  const isScoringLocked = saved?.paper.isSchemeLocked ?? false;
  const isDraft = !saved || saved.exam.status === 'draft';

  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: (title) => title.trim() !== '' || t('exams.builder.titleRequired') }}
        label={t('exams.fields.title')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <PaperFilesField saved={saved} isSaving={isSaving} />

      <SectionHeading title={t('paper.import.whoAndWhen')} />
      <Controller
        control={control}
        name="audience"
        render={({ field }) => <CandidatePicker value={field.value} onChange={field.onChange} />}
      />
      <ExamWindowFields
        control={control}
        openingHint={t('paper.import.opensHint')}
        closingLabel={t('paper.import.due')}
        closingHint={t('paper.import.dueHint')}
      />

      <SectionHeading title={t('exams.sections.scoring')} />
      <FormNumberField
        control={control}
        name="totalMarks"
        label={t('paper.import.totalMarks')}
        min={1}
        max={MAX_TOTAL_MARKS}
        editable={!isScoringLocked}
      />
      <FormNumberField
        control={control}
        name="passPercent"
        label={t('exams.fields.passPercent')}
        placeholder={t('exams.off')}
        min={0}
        max={100}
        required={false}
        editable={!isScoringLocked}
      />
      <Controller
        control={control}
        name="topicIds"
        render={({ field }) => <TopicMultiPicker value={field.value} onChange={field.onChange} />}
      />
      {/* After publishing, ending the hold emails candidates, so the hand-ins screen does it and asks first. */}
      {isDraft && (
        <Card>
          <FormSwitchRow
            control={control}
            name="areResultsHeld"
            label={t('paper.hold.label')}
            description={t('paper.hold.description')}
          />
        </Card>
      )}

      <Stack>
        <SectionHeading title={t('paper.scheme.title')} />
        {isScoringLocked ? (
          <Notice icon="lock" message={t('paper.scheme.locked')} />
        ) : (
          <>
            <FieldMessage hint={t('paper.scheme.importHint')} />
            <SchemeFields
              totalMarks={totalMarks}
              topics={topics.filter((topic) => topicIds.includes(topic.id))}
            />
          </>
        )}
      </Stack>
    </Stack>
  );
}

function PaperFilesField({ saved, isSaving }: Props) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { control } = useFormContext<PaperFormValues>();
  const storedPages = toViewablePages(apiClient, saved?.paper.pages ?? []);

  return (
    <Controller
      control={control}
      name="newPages"
      rules={{
        validate: (pages) =>
          pages.length < 2 || pages.every((page) => page.size) || t('paper.errors.paper_has_mixed_files'),
      }}
      render={({ field, fieldState }) => (
        <Stack>
          <SectionHeading title={t('paper.exam.questionPaper')} />
          {storedPages.length > 0 && field.value.length === 0 && (
            <PageStrip title={t('paper.exam.questionPaper')} pages={storedPages} />
          )}
          <FieldMessage
            error={fieldState.error?.message}
            hint={t(storedPages.length > 0 ? 'paper.import.replaceHint' : 'paper.import.filesHint')}
          />
          <DraftPageEditor
            pages={field.value}
            maxPageCount={MAX_PAPER_PAGE_COUNT}
            onChange={field.onChange}
            disabled={isSaving}
          />
        </Stack>
      )}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SchemeFields } from '../../components/paper/SchemeFields';
import {
  applyFieldErrors,
  Button,
  ErrorNotice,
  QueryPlaceholder,
  ScreenLayout,
  Text,
  useDiscardGuard,
} from '../../components/ui';
import { usePaper, useUpdatePaper } from '../../hooks/usePapers';
import { buildSchemeInput, convertToRowValues, createNextRow } from '../../lib/paper/schemeRows';
import type { Paper } from '../../lib/papersApi';
import type { StackScreenProps } from '../../navigation/types';

export function MarkingSchemeScreen({ route }: StackScreenProps<'MarkingScheme'>) {
  const { t } = useTranslation();
  const paperQuery = usePaper(route.params.examId);
  // A cached scheme would start the form from rows that may have been replaced.
  if (paperQuery.data && paperQuery.isFetchedAfterMount) return <SchemeForm paper={paperQuery.data} />;

  return (
    <ScreenLayout headerTitle={t('paper.scheme.title')}>
      <QueryPlaceholder query={paperQuery} />
    </ScreenLayout>
  );
}

function SchemeForm({ paper }: { paper: Paper }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePaper = useUpdatePaper(paper.examId);
  const form = useForm({
    defaultValues: {
      scheme: paper.scheme.length > 0 ? convertToRowValues(paper.scheme) : [createNextRow([])],
    },
  });
  const { leaveWithoutPrompt } = useDiscardGuard(form.formState.isDirty);
  const topicIds = paper.topics.map((topic) => topic.id);

  const submit = form.handleSubmit(({ scheme }) =>
    updatePaper.mutate(
      { scheme: buildSchemeInput(scheme, topicIds) },
      {
        onSuccess: () => leaveWithoutPrompt(() => navigation.goBack()),
        onError: (error) => applyFieldErrors(error, form),
      },
    ),
  );

  return (
    <ScreenLayout
      headerTitle={t('paper.scheme.title')}
      belowHeader={updatePaper.isError && <ErrorNotice error={updatePaper.error} />}
      footer={
        <Button
          grow
          label={t('paper.scheme.save')}
          loading={updatePaper.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Text color="textSecondary">{t('paper.scheme.examinerHint', { title: paper.title })}</Text>
      <FormProvider {...form}>
        <SchemeFields totalMarks={paper.totalMarks} topics={paper.topics} />
      </FormProvider>
    </ScreenLayout>
  );
}

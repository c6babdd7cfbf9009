import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegrade, useRegradePreview } from '../../hooks/useRegrades';
import type { RegradeChange } from '../../lib/regradesApi';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  FormTextField,
  ListSkeleton,
  Notice,
  QueryView,
  Row,
  StatTile,
  Text,
  useSnackbar,
} from '../ui';

type Props = { examId: string; questionId: string; change: RegradeChange; onClose: () => void };

/** Shows how many scores `change` would alter, then applies it. */
export function RegradeSheet({ examId, questionId, change, onClose }: Props) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const previewQuery = useRegradePreview(examId, { questionId, change });
  const regrade = useRegrade(examId);

  const applyChange = handleSubmit(({ reason }) =>
    regrade.mutate(
      { questionId, change, reason: reason.trim() || undefined },
      {
        onSuccess: ({ changedCount }) => {
          showMessage(t('gradebook.changedScores', { count: changedCount }));
          onClose();
        },
      },
    ),
  );

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={t(`gradebook.regrade.titles.${change.kind}`, {
        text: change.kind === 'acceptedAnswer' ? change.text : '',
      })}
      footer={
        <Button
          grow
          label={t('gradebook.regrade.apply')}
          disabled={!previewQuery.data}
          loading={regrade.isPending}
          onPress={applyChange}
        />
      }
    >
      <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {({ attemptCount, changedCount, increasedCount, decreasedCount, unmatchedCount }) => (
          <>
            <Text variant="label">
              {t('gradebook.regrade.preview', { changedCount, count: attemptCount })}
            </Text>
            <Row>
              <StatTile tone="success" value={increasedCount} label={t('gradebook.regrade.increased')} />
              <StatTile
                tone={decreasedCount > 0 ? 'danger' : 'neutral'}
                value={decreasedCount}
                label={t('gradebook.regrade.decreased')}
              />
            </Row>
            {unmatchedCount > 0 && (
              <Notice tone="warning" message={t('gradebook.regrade.unmatched', { count: unmatchedCount })} />
            )}
          </>
        )}
      </QueryView>
      <FormTextField
        control={control}
        name="reason"
        maxLength={1000}
        label={t('gradebook.regrade.reason')}
        hint={t('gradebook.regrade.consequences')}
      />
      <ErrorNotice error={regrade.error} />
    </BottomSheet>
  );
}

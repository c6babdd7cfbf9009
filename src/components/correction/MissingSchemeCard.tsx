import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdatePaper } from '../../hooks/usePapers';
import type { SheetCorrection } from '../../lib/sheetsApi';
import { Button, Card, Row, Text, useSnackbar } from '../ui';

export function MissingSchemeCard({ sheet: { examId, totalMarks } }: { sheet: SheetCorrection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const updatePaper = useUpdatePaper(examId);
  const singleRowScheme = [{ label: t('paper.scheme.wholePaper'), maxMarks: totalMarks }];

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {t('paper.scheme.missing')}
      </Text>
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          label={t('paper.scheme.useTotal')}
          loading={updatePaper.isPending}
          onPress={() => updatePaper.mutate({ scheme: singleRowScheme }, { onError: showError })}
        />
        <Button
          grow
          compact
          label={t('paper.scheme.addRows')}
          onPress={() => navigation.navigate('MarkingScheme', { examId })}
        />
      </Row>
    </Card>
  );
}

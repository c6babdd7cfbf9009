import { useTranslation } from 'react-i18next';

import { PaperForm } from '../../components/paper/PaperForm';
import { QueryPlaceholder, ScreenLayout } from '../../components/ui';
import { usePaperForEditing } from '../../hooks/usePaperImport';
import type { StackScreenProps } from '../../navigation/types';

export function PaperImportScreen({ route }: StackScreenProps<'PaperImport'>) {
  const examId = route.params?.examId;
  return examId ? <SavedPaperForm key={examId} examId={examId} /> : <PaperForm />;
}

function SavedPaperForm({ examId }: { examId: string }) {
  const { t } = useTranslation();
  const paperQuery = usePaperForEditing(examId);
  if (paperQuery.data) return <PaperForm initial={paperQuery.data} />;

  return (
    <ScreenLayout headerTitle={t('paper.import.editTitle')}>
      <QueryPlaceholder query={paperQuery} />
    </ScreenLayout>
  );
}

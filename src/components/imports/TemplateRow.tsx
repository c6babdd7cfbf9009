import { useTranslation } from 'react-i18next';

import { useTemplateSharing } from '../../hooks/useQuestionImport';
import { Icon, ListRow, useSnackbar } from '../ui';

export function TemplateRow() {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const sharing = useTemplateSharing();

  return (
    <ListRow
      icon="table"
      tone="success"
      title={t('imports.source.template')}
      subtitle={t(sharing.isPending ? 'common.loading' : 'imports.source.templateHint')}
      trailing={<Icon name="download" color="textSecondary" />}
      onPress={() => !sharing.isPending && sharing.mutate(undefined, { onError: showError })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { ExportFilter } from '../../lib/importsApi';
import { QUESTION_TYPES } from '../bank/questionTypes';
import { TopicFilterChips } from '../bank/TopicPicker';
import { FilterChips, Notice } from '../ui';

type Props = { filter: ExportFilter; onChange: (filter: ExportFilter) => void };

export function ExportFilterFields({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const typeOptions = QUESTION_TYPES.map((type) => ({
    value: type,
    label: t(`common.questionTypes.${type}`),
  }));

  return (
    <>
      {filter.search ? (
        <Notice
          icon="search"
          message={t('imports.export.matching', { search: filter.search })}
          action={{ label: t('common.clear'), onPress: () => onChange({ ...filter, search: undefined }) }}
        />
      ) : null}
      <TopicFilterChips value={filter.topicId} onChange={(topicId) => onChange({ ...filter, topicId })} />
      <FilterChips
        label={t('bank.type')}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
        options={[{ value: undefined, label: t('bank.allTypes') }, ...typeOptions]}
      />
    </>
  );
}

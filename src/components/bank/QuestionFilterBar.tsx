import { useTranslation } from 'react-i18next';

import type { QuestionFilters } from '../../lib/questionsApi';
import { FilterChips, SearchField, Stack } from '../ui';
import { QUESTION_TYPE_ICONS, QUESTION_TYPES } from './questionTypes';
import { TopicFilterChips } from './TopicPicker';

type Props = { filters: QuestionFilters; onChange: (filters: QuestionFilters) => void };

export function hasActiveFilter(filters: QuestionFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function QuestionFilterBar({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const typeOptions = QUESTION_TYPES.map((type) => ({
    value: type,
    label: t(`common.questionTypes.${type}`),
    icon: QUESTION_TYPE_ICONS[type],
  }));

  return (
    <Stack gap="sm">
      <SearchField
        placeholder={t('bank.search')}
        onSearch={(search) => onChange({ ...filters, search: search || undefined })}
      />
      <TopicFilterChips value={filters.topicId} onChange={(topicId) => onChange({ ...filters, topicId })} />
      <FilterChips
        label={t('bank.type')}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
        options={[{ value: undefined, label: t('bank.allTypes') }, ...typeOptions]}
      />
    </Stack>
  );
}

import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTopics } from '../../hooks/useTopics';
import { toggleItem } from '../../utils/arrays';
import { FilterChips, SelectField } from '../ui';
import { TopicSheet } from './TopicSheet';

type FieldProps = { label?: string; error?: string };

function TopicField({
  label,
  error,
  selectedIds,
  isMultiple,
  onSelect,
}: FieldProps & { selectedIds: string[]; isMultiple?: boolean; onSelect: (topicId: string) => void }) {
  const { t } = useTranslation();
  const { data: topics = [] } = useTopics();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t(isMultiple ? 'bank.topics.title' : 'bank.topic');
  const selectedNames = topics.filter((topic) => selectedIds.includes(topic.id)).map((topic) => topic.name);

  function selectTopic(topicId: string) {
    onSelect(topicId);
    if (!isMultiple) setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={title}
        icon="topic"
        value={selectedNames.join(', ')}
        placeholder={t(isMultiple ? 'bank.topics.chooseMany' : 'bank.topics.choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TopicSheet
          title={title}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          onSelect={selectTopic}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TopicPicker({
  value,
  onChange,
  ...fieldProps
}: FieldProps & { value: string | null; onChange: (topicId: string) => void }) {
  return <TopicField {...fieldProps} selectedIds={value ? [value] : []} onSelect={onChange} />;
}

/** A required topic field of a react-hook-form form. */
export function FormTopicPicker<Values extends FieldValues>({
  control,
  name,
}: {
  control: Control<Values>;
  name: FieldPath<Values>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('bank.validation.topicRequired') },
  });
  return <TopicPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function TopicMultiPicker({
  value,
  onChange,
  ...fieldProps
}: FieldProps & { value: string[]; onChange: (topicIds: string[]) => void }) {
  return (
    <TopicField
      {...fieldProps}
      isMultiple
      selectedIds={value}
      onSelect={(topicId) => onChange(toggleItem(value, topicId))}
    />
  );
}

export function TopicFilterChips({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange: (topicId: string | undefined) => void;
}) {
  const { t } = useTranslation();
  const { data: topics = [] } = useTopics();
  // A selected topic may have been deleted, and "All topics" is then the only way to clear the filter.
  if (topics.length === 0 && value === undefined) return null;

  return (
    <FilterChips
      label={t('bank.topic')}
      value={value}
      onChange={onChange}
      options={[
        { value: undefined, label: t('bank.allTopics') },
        ...topics.map((topic) => ({ value: topic.id, label: topic.name })),
      ]}
    />
  );
}

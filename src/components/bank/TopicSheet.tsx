import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTopics } from '../../hooks/useTopics';
import {
  BottomSheet,
  Button,
  ChoiceCards,
  ListRow,
  ListSkeleton,
  QueryView,
  SearchField,
  Stack,
  Text,
} from '../ui';
import { TopicNameForm } from './TopicNameForm';

const SEARCH_THRESHOLD = 8;
const MAX_VISIBLE_TOPICS = 50;

type Props = {
  title: string;
  selectedIds: string[];
  onSelect: (topicId: string) => void;
  onClose: () => void;
  /** Adds a Done button, for callers that keep the sheet open after a selection. */
  isMultiple?: boolean;
};

export function TopicSheet({ title, selectedIds, onSelect, onClose, isMultiple }: Props) {
  const { t } = useTranslation();
  const topicsQuery = useTopics();
  const [isCreating, setIsCreating] = useState(false);
  const [search, setSearch] = useState('');

  function startCreating() {
    // The search field unmounts, and returns empty.
    setSearch('');
    setIsCreating(true);
  }

  function selectCreatedTopic(topicId: string) {
    setIsCreating(false);
    onSelect(topicId);
  }

  if (isCreating) {
    return (
      <BottomSheet visible title={t('bank.topics.new')} onClose={() => setIsCreating(false)}>
        <TopicNameForm onSaved={selectCreatedTopic} />
      </BottomSheet>
    );
  }

  const footer = (
    <>
      <Button grow variant="secondary" icon="add" label={t('bank.topics.new')} onPress={startCreating} />
      {isMultiple && <Button grow label={t('common.done')} onPress={onClose} />}
    </>
  );

  return (
    <BottomSheet visible title={title} onClose={onClose} footer={footer}>
      <QueryView query={topicsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(topics) => {
          const matches = topics.filter((topic) => topic.name.toLowerCase().includes(search.toLowerCase()));
          const visibleTopics = matches.slice(0, MAX_VISIBLE_TOPICS);
          return (
            <Stack gap="sm">
              {topics.length > SEARCH_THRESHOLD && (
                <SearchField placeholder={t('bank.topics.search')} onSearch={setSearch} />
              )}
              {matches.length === 0 && (
                <Text color="textSecondary">
                  {t(search ? 'bank.topics.noMatches' : 'bank.topics.emptyMessage')}
                </Text>
              )}
              {isMultiple ? (
                visibleTopics.map(({ id, name }) => (
                  <ListRow
                    key={id}
                    title={name}
                    checked={selectedIds.includes(id)}
                    onPress={() => onSelect(id)}
                  />
                ))
              ) : (
                <ChoiceCards
                  label={title}
                  options={visibleTopics.map(({ id, name }) => ({ value: id, label: name }))}
                  value={selectedIds[0]}
                  onChange={onSelect}
                />
              )}
              {matches.length > MAX_VISIBLE_TOPICS && (
                <Text variant="caption" color="textSecondary">
                  {t('bank.topics.searchForMore')}
                </Text>
              )}
            </Stack>
          );
        }}
      </QueryView>
    </BottomSheet>
  );
}

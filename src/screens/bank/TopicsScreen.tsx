import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicNameForm } from '../../components/bank/TopicNameForm';
import {
  BottomSheet,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  QueryView,
  ScreenLayout,
  useConfirm,
  useSnackbar,
} from '../../components/ui';
import { useDeleteTopic, useTopics } from '../../hooks/useTopics';
import type { Topic } from '../../lib/topicsApi';

export function TopicsScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const topicsQuery = useTopics();
  const deleteTopic = useDeleteTopic();
  const [editing, setEditing] = useState<{ topic?: Topic } | null>(null);

  async function confirmDelete({ id, name }: Topic) {
    const isConfirmed = await confirm({
      title: t('bank.topics.deleteTitle', { name }),
      message: t('bank.topics.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed)
      deleteTopic.mutate(id, { onSuccess: () => showMessage(t('bank.topics.deleted')), onError: showError });
  }

  function renderTopic(topic: Topic) {
    return (
      <ListRow
        key={topic.id}
        title={topic.name}
        subtitle={t('common.questions', { count: topic.questionCount })}
        actions={
          <>
            <IconButton
              icon="edit"
              color="textSecondary"
              label={t('bank.topics.renameNamed', { name: topic.name })}
              onPress={() => setEditing({ topic })}
            />
            <IconButton
              icon="delete"
              color="textSecondary"
              label={t('bank.topics.deleteNamed', { name: topic.name })}
              onPress={() => confirmDelete(topic)}
            />
          </>
        }
      />
    );
  }

  return (
    <ScreenLayout
      headerTitle={t('bank.topics.title')}
      onRefresh={topicsQuery.refetch}
      footer={<Button grow icon="add" label={t('bank.topics.new')} onPress={() => setEditing({})} />}
    >
      <QueryView query={topicsQuery} skeleton={<ListSkeleton />}>
        {(topics) =>
          topics.length > 0 ? (
            topics.map(renderTopic)
          ) : (
            <EmptyState
              icon="topic"
              title={t('bank.topics.emptyTitle')}
              message={t('bank.topics.emptyMessage')}
            />
          )
        }
      </QueryView>
      <BottomSheet
        visible={editing !== null}
        title={t(editing?.topic ? 'bank.topics.rename' : 'bank.topics.new')}
        onClose={() => setEditing(null)}
      >
        <TopicNameForm topic={editing?.topic} onSaved={() => setEditing(null)} />
      </BottomSheet>
    </ScreenLayout>
  );
}

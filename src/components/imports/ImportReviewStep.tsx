import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportCommit, useImportItems } from '../../hooks/useQuestionImport';
import type { ImportItemFilter, ImportResult, QuestionImport } from '../../lib/importsApi';
import { TopicPicker } from '../bank/TopicPicker';
import { Button, EmptyState, ErrorNotice, QueryList, ScreenLayout, Text } from '../ui';
import { ImportItemCard } from './ImportItemCard';
import { countNewQuestions, ImportSummary } from './ImportSummary';

type Props = {
  sourceName: string;
  questionImport: QuestionImport;
  onBack: () => void;
  onEditMapping: () => void;
  onImported: (result: ImportResult) => void;
};

function getInitialFilter(questionImport: QuestionImport): ImportItemFilter {
  if (countNewQuestions(questionImport) > 0) return 'ready';
  if (questionImport.skippedCount > 0) return 'skipped';
  return questionImport.duplicateCount > 0 ? 'duplicate' : 'ready';
}

export function ImportReviewStep({ sourceName, questionImport, onBack, onEditMapping, onImported }: Props) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(getInitialFilter(questionImport));
  const [topicId, setTopicId] = useState<string>();
  const { id, layout, withoutTopicCount } = questionImport;
  const itemsQuery = useImportItems(id, filter);
  const commit = useImportCommit();
  const newCount = countNewQuestions(questionImport);

  const header = (
    <>
      <ImportSummary
        sourceName={sourceName}
        questionImport={questionImport}
        filter={filter}
        onFilterChange={setFilter}
        onEditMapping={onEditMapping}
      />
      {filter === 'ready' && withoutTopicCount > 0 && (
        <>
          <TopicPicker
            label={t('imports.review.defaultTopic', { count: withoutTopicCount })}
            value={topicId ?? null}
            onChange={setTopicId}
          />
          {!topicId && (
            <Text variant="caption" color="textSecondary">
              {t('imports.review.defaultTopicName')}
            </Text>
          )}
        </>
      )}
    </>
  );

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={t('imports.review.title')}
      onBack={onBack}
      belowHeader={commit.error && <ErrorNotice error={commit.error} />}
      footer={
        newCount > 0 ? (
          <Button
            grow
            icon="check"
            label={t('imports.review.import', { count: newCount })}
            loading={commit.isPending}
            onPress={() => commit.mutate({ id, topicId }, { onSuccess: onImported })}
          />
        ) : (
          <Button grow label={t('imports.review.chooseAnother')} onPress={onBack} />
        )
      }
    >
      <QueryList
        query={itemsQuery}
        header={header}
        emptyState={<EmptyState icon="inbox" title={t(`imports.review.empty.${filter}`)} />}
        renderItem={(item) => <ImportItemCard item={item} isSpreadsheet={layout !== null} />}
      />
    </ScreenLayout>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMember } from '../../hooks/useSession';
import type { AttemptReview, ReviewedQuestion } from '../../lib/resultsApi';
import { createThemedStyles, spacing } from '../../theme';
import { EmptyState, FilterChips } from '../ui';
import { MarkOverrideSheet } from './MarkOverrideSheet';
import { ReviewCard } from './ReviewCard';

const FILTERS = {
  all: () => true,
  correct: ({ outcome }: ReviewedQuestion) => outcome === 'correct',
  incorrect: ({ outcome }: ReviewedQuestion) => outcome === 'incorrect' || outcome === 'partial',
  unanswered: ({ outcome }: ReviewedQuestion) => outcome === 'unanswered',
  bookmarked: ({ isBookmarked }: ReviewedQuestion) => isBookmarked,
};

type FilterName = keyof typeof FILTERS;

type Props = { review: AttemptReview };

export function ReviewList({ review }: Props) {
  const { questions, assets } = review;
  const isStaff = useMember().role !== 'candidate';
  const [overriddenQuestion, setOverriddenQuestion] = useState<ReviewedQuestion | null>(null);
  const { t } = useTranslation();
  const styles = useStyles();
  const [filterName, setFilterName] = useState<FilterName>('all');

  const filterOptions = (Object.keys(FILTERS) as FilterName[]).map((name) => ({
    value: name,
    label: `${t(`results.filters.${name}`)} ${questions.filter(FILTERS[name]).length}`,
  }));

  return (
    <>
      <View style={styles.filters}>
        <FilterChips
          label={t('results.filterLabel')}
          options={filterOptions}
          value={filterName}
          onChange={setFilterName}
        />
      </View>
      <FlashList
        key={filterName}
        data={questions.filter(FILTERS[filterName])}
        keyExtractor={(question) => question.id}
        getItemType={(question) => question.type}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ReviewCard
              question={item}
              questionNumber={questions.indexOf(item) + 1}
              assets={assets}
              onChangeMark={isStaff ? () => setOverriddenQuestion(item) : undefined}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="filter"
            title={t('results.noMatchingQuestions')}
            action={{ label: t('results.showAllQuestions'), onPress: () => setFilterName('all') }}
          />
        }
      />
      {overriddenQuestion && (
        <MarkOverrideSheet
          review={review}
          question={overriddenQuestion}
          onClose={() => setOverriddenQuestion(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  item: { padding: spacing.lg, paddingBottom: spacing.xl, borderTopWidth: 1, borderTopColor: colors.border },
}));

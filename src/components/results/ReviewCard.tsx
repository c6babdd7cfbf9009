import { useTranslation } from 'react-i18next';

import type { ReviewedQuestion } from '../../lib/resultsApi';
import type { ContentAssets } from '../../lib/richText/contentAssets';
import { FontScaleProvider } from '../../theme';
import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { formatDuration } from '../../utils/durations';
import { formatScore } from '../../utils/numbers';
import { RichText } from '../content/RichText';
import { QuestionView } from '../question/QuestionView';
import { Button, Card, Fact, Row, Stack, StatusPill, Text } from '../ui';
import { OUTCOME_STYLES } from './outcomeStyles';

type Props = {
  question: ReviewedQuestion;
  questionNumber: number;
  assets: ContentAssets;
  onChangeMark?: () => void;
};

export function ReviewCard({ question, questionNumber, assets, onChangeMark }: Props) {
  const { t } = useTranslation();
  const { fontSize } = useDisplayPrefs();
  const { outcome, awardedMarks, marks, adjustment, explanation } = question;

  return (
    <Stack>
      <Row justify="space-between" wrap>
        <Text variant="label" role="heading">
          {t('results.questionNumber', { number: questionNumber })}
        </Text>
        <StatusPill
          {...OUTCOME_STYLES[outcome]}
          label={`${t(`results.outcomes.${outcome}`)} · ${formatScore(awardedMarks, marks)}`}
        />
      </Row>
      <Row gap="md" wrap>
        <Fact icon="topic" label={question.topicName} />
        <Fact icon="timer" label={formatDuration(question.timeSec)} />
        {question.isBookmarked && <Fact icon="bookmark" label={t('results.filters.bookmarked')} />}
        {adjustment && <Fact icon="history" color="primary" label={t(`results.adjustments.${adjustment}`)} />}
      </Row>
      <FontScaleProvider fontSize={fontSize}>
        <QuestionView
          key={question.id}
          question={question}
          assets={assets}
          answer={question.answer}
          answerKey={question.correct}
          blankResults={question.blankResults}
        />
        {explanation !== '' && (
          <Card tone="primary">
            <Fact icon="flashCard" color="primary" label={t('results.explanation')} />
            <RichText source={explanation} assets={assets} variant="body" />
          </Card>
        )}
      </FontScaleProvider>
      {onChangeMark && (
        <Button
          compact
          variant="secondary"
          icon="edit"
          label={t('gradebook.override.title')}
          onPress={onChangeMark}
        />
      )}
    </Stack>
  );
}

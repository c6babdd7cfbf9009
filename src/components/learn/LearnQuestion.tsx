import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisplayPrefs } from '../../hooks/useDisplayPrefs';
import { useLearnCard, type LearnRound } from '../../hooks/useLearnSession';
import type { Attempt, AttemptQuestion } from '../../lib/attemptsApi';
import { FontScaleProvider } from '../../theme';
import { isAnswered, type Answer } from '../../utils/answers';
import { playSuccessHaptic, playWarningHaptic } from '../../utils/haptics';
import { DisplaySettingsButton } from '../player/DisplaySettingsButton';
import { QuestionScrollView } from '../question/QuestionScrollView';
import { QuestionView } from '../question/QuestionView';
import { OUTCOME_STYLES } from '../results/outcomeStyles';
import { Button, LinearProgress, Row, ScreenLayout, StatusPill, Text, useSnackbar } from '../ui';
import { FlashCard } from './FlashCard';

type Props = { attempt: Attempt; question: AttemptQuestion; round: LearnRound };

export function LearnQuestion({ attempt, question, round }: Props) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { fontSize } = useDisplayPrefs();
  const [answer, setAnswer] = useState<Answer | null>(null);
  const { data: card, isPending, mutate } = useLearnCard(attempt.id, question.id);
  const position = t('learn.position', { number: round.cardIndex + 1, total: round.questions.length });

  function revealCard() {
    mutate(answer, {
      onError: showError,
      onSuccess: ({ outcome }) => {
        if (outcome === 'correct') playSuccessHaptic();
        else if (outcome !== 'unanswered') playWarningHaptic();
      },
    });
  }

  const footer = card ? (
    <>
      <Button
        grow
        variant="secondary"
        label={t('learn.stillLearning')}
        onPress={() => round.rateCard(false)}
      />
      <Button grow label={t('learn.gotIt')} onPress={() => round.rateCard(true)} />
    </>
  ) : (
    <>
      <Button
        grow
        variant="secondary"
        label={t('learn.showCard')}
        disabled={isPending}
        onPress={revealCard}
      />
      <Button
        grow
        label={t('learn.check')}
        disabled={!isAnswered(answer)}
        loading={isPending}
        onPress={revealCard}
      />
    </>
  );

  const progress = (
    <>
      <LinearProgress progress={(round.cardIndex + 1) / round.questions.length} label={position} />
      <Row justify="space-between" aria-live="polite" style={styles.status}>
        <Text variant="captionStrong" color="textSecondary">
          {position}
        </Text>
        {card && card.outcome !== 'unanswered' && (
          <StatusPill {...OUTCOME_STYLES[card.outcome]} label={t(`results.outcomes.${card.outcome}`)} />
        )}
      </Row>
    </>
  );

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={attempt.examTitle}
      headerRight={<DisplaySettingsButton />}
      belowHeader={progress}
      footer={footer}
    >
      <QuestionScrollView
        feedback={
          card && (
            <FontScaleProvider fontSize={fontSize}>
              <FlashCard card={card} />
            </FontScaleProvider>
          )
        }
      >
        <FontScaleProvider fontSize={fontSize}>
          <QuestionView
            question={question}
            assets={attempt.assets}
            answer={answer}
            onAnswerChange={isPending ? undefined : setAnswer}
            answerKey={card?.correct}
            blankResults={isAnswered(answer) ? card?.blankResults : null}
          />
        </FontScaleProvider>
      </QuestionScrollView>
    </ScreenLayout>
  );
}

// Reserves the verdict's height, so that the question does not move when it appears.
const styles = StyleSheet.create({ status: { minHeight: 26 } });

import { useTranslation } from 'react-i18next';

import type { LearnRound } from '../../hooks/useLearnSession';
import type { Attempt } from '../../lib/attemptsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { Button, EmptyState, ListRow, Row, ScreenLayout, SectionHeading, StatTile } from '../ui';

type Props = { attempt: Attempt; round: LearnRound; onDone: () => void };

export function RoundSummary({ attempt, round: { questions, missedQuestions, startRound }, onDone }: Props) {
  const { t } = useTranslation();
  const missedCount = missedQuestions.length;

  if (missedCount === 0) {
    const footer = (
      <>
        <Button
          grow
          variant="secondary"
          label={t('learn.startOver')}
          onPress={() => startRound(attempt.questions)}
        />
        <Button grow label={t('common.done')} onPress={onDone} />
      </>
    );
    return (
      <ScreenLayout headerTitle={attempt.examTitle} footer={footer}>
        <EmptyState
          icon="award"
          tone="success"
          title={t('learn.allKnown')}
          message={t('learn.allKnownMessage', { count: attempt.questions.length })}
        />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
      <Button
        grow
        label={t('learn.repeatMissed', { count: missedCount })}
        onPress={() => startRound(missedQuestions)}
      />
    </>
  );
  return (
    <ScreenLayout
      headerTitle={attempt.examTitle}
      title={t('learn.roundComplete')}
      subtitle={t('learn.notGraded')}
      footer={footer}
    >
      <Row>
        <StatTile tone="success" value={questions.length - missedCount} label={t('learn.gotIt')} />
        <StatTile tone="warning" value={missedCount} label={t('learn.stillLearning')} />
      </Row>
      <SectionHeading title={t('learn.missedCards')} />
      {missedQuestions.map((question) => (
        <ListRow key={question.id} icon="flashCard" tone="warning" title={summarizeRichText(question.stem)} />
      ))}
    </ScreenLayout>
  );
}

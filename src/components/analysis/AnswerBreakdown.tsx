import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExamAnalysis, QuestionAnalysis, RegradeChange } from '../../lib/regradesApi';
import { RichText } from '../content/RichText';
import { QuestionView } from '../question/QuestionView';
import { Button, Card, LinearProgress, ListRow, Row, SectionHeading, Stack, StatusPill, Text } from '../ui';

type Props = {
  analysis: ExamAnalysis;
  question: QuestionAnalysis;
  onRegrade: (change: RegradeChange) => void;
};

function OptionCounts({ analysis: { assets, attemptCount }, question }: Omit<Props, 'onRegrade'>) {
  const { t } = useTranslation();
  const correctIndexes: unknown[] = [question.correct].flat();

  return (
    <>
      <RichText source={question.stem} assets={assets} variant="question" />
      <Card>
        <Text variant="label" role="heading">
          {t('gradebook.analysis.chosenOptions')}
        </Text>
        {question.options.map(({ text, chosenCount }, index) => (
          <Stack key={index} gap="xs">
            <Row>
              <View style={styles.fill}>
                <RichText source={text} assets={assets} />
              </View>
              {correctIndexes.includes(index) && (
                <StatusPill tone="success" icon="check" label={t('gradebook.analysis.key')} />
              )}
              <Text variant="label" tabular>
                {chosenCount}
              </Text>
            </Row>
            <LinearProgress
              progress={chosenCount / attemptCount}
              tone={correctIndexes.includes(index) ? 'success' : 'primary'}
              label={t('common.candidates', { count: chosenCount })}
            />
          </Stack>
        ))}
      </Card>
    </>
  );
}

function WrongBlankAnswers({ analysis: { assets }, question, onRegrade }: Props) {
  const { t } = useTranslation();
  const { type, stem, options, correct, questionVersion, wrongAnswers } = question;

  return (
    <>
      <QuestionView
        question={{ type, stem, options: options.map(({ text }) => text) }}
        assets={assets}
        answerKey={correct}
      />
      {wrongAnswers.length > 0 && <SectionHeading title={t('gradebook.analysis.wrongAnswers')} />}
      {wrongAnswers.map(({ blankIndex, text, candidateCount }) => (
        <ListRow
          key={`${blankIndex}:${text}`}
          title={text}
          subtitle={`${t('question.blank', { number: blankIndex + 1 })} · ${t('common.candidates', { count: candidateCount })}`}
          actions={
            type === 'fill' && (
              <Button
                compact
                variant="text"
                label={t('gradebook.regrade.accept')}
                aria-label={t('gradebook.regrade.titles.acceptedAnswer', { text })}
                onPress={() => onRegrade({ kind: 'acceptedAnswer', questionVersion, blankIndex, text })}
              />
            )
          }
        />
      ))}
    </>
  );
}

/** The question with its key, and what candidates answered. */
export function AnswerBreakdown(props: Props) {
  const isChoice = props.question.type === 'single' || props.question.type === 'multi';
  return isChoice ? <OptionCounts {...props} /> : <WrongBlankAnswers {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

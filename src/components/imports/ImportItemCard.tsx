import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportItem } from '../../lib/importsApi';
import { QUESTION_TYPE_ICONS } from '../bank/questionTypes';
import { RichText } from '../content/RichText';
import { QuestionView } from '../question/QuestionView';
import { Button, Card, Notice, Row, StatusPill, Text } from '../ui';

type Props = { item: ImportItem; isSpreadsheet: boolean };

export function ImportItemCard({ item, isSpreadsheet }: Props) {
  const { t } = useTranslation();
  const { question, reason, warnings } = item;
  const origin = t(isSpreadsheet ? 'imports.review.row' : 'imports.review.line', { line: item.line });
  const facts = question
    ? [origin, question.topicName, t('common.marks', { count: question.marks })]
    : [origin];

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="captionStrong" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {question && (
          <StatusPill
            label={t(`common.questionTypes.${question.type}`)}
            icon={QUESTION_TYPE_ICONS[question.type]}
          />
        )}
      </Row>
      {warnings.map(({ code, detail }) => (
        <Notice
          key={`${code} ${detail}`}
          tone="warning"
          message={t(`imports.warnings.${code}`, { detail })}
        />
      ))}
      {question ? (
        <QuestionView
          question={question}
          assets={question.assets}
          answer={null}
          answerKey={question.correct}
        />
      ) : (
        <Text numberOfLines={3}>{item.excerpt}</Text>
      )}
      {question && <SolutionTexts key={item.id} question={question} />}
      {reason && (
        <Notice tone="danger" message={t(`imports.skipReasons.${reason.code}`, { detail: reason.detail })} />
      )}
    </Card>
  );
}

function SolutionTexts({ question }: { question: NonNullable<ImportItem['question']> }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const source = [question.explanation, question.flashCard].filter(Boolean).join('\n\n');
  if (source === '') return null;

  return (
    <>
      {isExpanded && <RichText source={source} assets={question.assets} variant="body" />}
      <Button
        compact
        variant="text"
        label={t(isExpanded ? 'imports.review.hideExplanation' : 'imports.review.showExplanation')}
        trailingIcon={isExpanded ? 'up' : 'down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}

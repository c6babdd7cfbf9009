import type { ComponentType, ReactElement } from 'react';
import { ChoiceQuestion } from './ChoiceQuestion';
import { DragDropQuestion } from './DragDropQuestion';
import { FillQuestion } from './FillQuestion';
import type { DisplayedQuestion, QuestionViewProps } from './types';

const COMPONENTS_BY_TYPE: Record<DisplayedQuestion['type'], ComponentType<QuestionViewProps>> = {
  single: ChoiceQuestion,
  multi: ChoiceQuestion,
  fill: FillQuestion,
  dragdrop: DragDropQuestion,
};

/** A question as the candidate sees it. It never scores: verdicts come from answerKey and blankResults. */
export function QuestionView({ answerKey, onAnswerChange, ...props }: QuestionViewProps): ReactElement {
  const Question = COMPONENTS_BY_TYPE[props.question.type];
  const isRevealed = answerKey !== undefined && answerKey !== null;

  return isRevealed ? (
    <Question {...props} answerKey={answerKey} />
  ) : (
    <Question {...props} onAnswerChange={onAnswerChange} />
  );
}

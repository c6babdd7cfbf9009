import type { QuestionType } from '../../lib/questionsApi';
import type { IconName } from '../../theme';

export const QUESTION_TYPES: readonly QuestionType[] = ['single', 'multi', 'fill', 'dragdrop'];

export const QUESTION_TYPE_ICONS: Record<QuestionType, IconName> = {
  single: 'singleChoice',
  multi: 'multiChoice',
  fill: 'fillBlank',
  dragdrop: 'dragDrop',
};

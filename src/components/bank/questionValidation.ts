import { i18n } from '../../i18n';
import { listBlankNumbers } from '../../lib/contentTokens';
import { MAX_BLANK_COUNT } from '../question/blanks';
import {
  hasBlanks,
  listEditableBlankNumbers,
  MIN_OPTION_COUNT,
  type QuestionFormValues,
} from './questionForm';

export function validateStem(stem: string, { type }: QuestionFormValues): string | true {
  if (stem.trim() === '') return i18n.t('bank.validation.stemRequired');
  if (!hasBlanks(type)) return true;

  const blankCount = listBlankNumbers(stem).length;
  if (blankCount === 0) return i18n.t('bank.validation.blankRequired');
  if (blankCount !== listEditableBlankNumbers(stem).length)
    return i18n.t('bank.validation.blankNumbers', { max: MAX_BLANK_COUNT });
  return true;
}

export function validateChoices({ type, choices }: QuestionFormValues): string | true {
  if (hasBlanks(type)) return true;

  const filledChoices = choices.filter((choice) => choice.text.trim() !== '');
  const correctCount = filledChoices.filter((choice) => choice.isCorrect).length;
  if (filledChoices.length < MIN_OPTION_COUNT) return i18n.t('bank.validation.tooFewOptions');
  if (new Set(filledChoices.map(({ text }) => text.trim())).size < filledChoices.length)
    return i18n.t('bank.validation.duplicateOptions');
  if (correctCount === 0) return i18n.t('bank.validation.correctRequired');
  if (type === 'single' && correctCount > 1) return i18n.t('bank.validation.onlyOneCorrect');
  return true;
}

import type { ContentAssets } from '../../lib/richText/contentAssets';
import type { Answer } from '../../utils/answers';

export type DisplayedQuestion = {
  type: 'single' | 'multi' | 'fill' | 'dragdrop';
  stem: string;
  /** In display order. */
  options: string[];
  allowChipReuse?: boolean;
};

/** An option index, option indexes, accepted texts per blank, or an option index per blank. */
export type AnswerKey = number | number[] | string[][];

export type QuestionViewProps = {
  question: DisplayedQuestion;
  assets?: ContentAssets;
  answer?: Answer | null;
  /** Omit it for a read-only question. A null answer means unanswered. */
  onAnswerChange?: (answer: Answer | null) => void;
  /** Reveals the key, whose indexes refer to the displayed options, and makes the question read-only. */
  answerKey?: AnswerKey | null;
  /** The server's verdict for each blank. */
  blankResults?: boolean[] | null;
};

import type { Outcome } from '../../lib/resultsApi';
import type { IconName, Tone } from '../../theme';

export const OUTCOME_STYLES: Record<Outcome, { tone: Tone; icon: IconName }> = {
  correct: { tone: 'success', icon: 'check' },
  partial: { tone: 'warning', icon: 'percent' },
  incorrect: { tone: 'danger', icon: 'close' },
  unanswered: { tone: 'neutral', icon: 'subtract' },
};

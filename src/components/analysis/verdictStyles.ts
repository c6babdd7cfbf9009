import type { QuestionAnalysis } from '../../lib/regradesApi';
import type { IconName, Tone } from '../../theme';

/** In order of urgency. */
export const VERDICT_STYLES: Record<QuestionAnalysis['verdict'], { tone: Tone; icon: IconName }> = {
  suspectKey: { tone: 'danger', icon: 'flag' },
  tooHard: { tone: 'warning', icon: 'trendDown' },
  tooEasy: { tone: 'warning', icon: 'trendUp' },
  weakDiscrimination: { tone: 'neutral', icon: 'help' },
  tooFewAttempts: { tone: 'neutral', icon: 'info' },
  good: { tone: 'success', icon: 'check' },
};

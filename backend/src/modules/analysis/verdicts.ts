export const VERDICTS = [
  'tooFewAttempts',
  'suspectKey',
  'tooHard',
  'tooEasy',
  'weakDiscrimination',
  'good',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export type VerdictEvidence = {
  attemptCount: number;
  facilityIndex: number | null;
  discriminationIndex: number | null;
  /** Of the upper half of candidates by score, the share who gave the same wrong answer. */
  wrongConsensusShare: number;
};

const MIN_ATTEMPT_COUNT = 5;
const MAX_SUSPECT_FACILITY = 0.5;
const MAX_SUSPECT_DISCRIMINATION = -0.3;
const MIN_WRONG_CONSENSUS_SHARE = 0.6;
const MAX_HARD_FACILITY = 0.25;
const MIN_EASY_FACILITY = 0.9;
const MIN_GOOD_DISCRIMINATION = 0.1;

export function getVerdict({
  attemptCount,
  facilityIndex,
  discriminationIndex,
  wrongConsensusShare,
}: VerdictEvidence): Verdict {
  if (attemptCount < MIN_ATTEMPT_COUNT || facilityIndex === null) return 'tooFewAttempts';

  const favorsWeakCandidates =
    discriminationIndex !== null &&
    discriminationIndex <= MAX_SUSPECT_DISCRIMINATION &&
    facilityIndex <= MAX_SUSPECT_FACILITY;
  if (favorsWeakCandidates || wrongConsensusShare >= MIN_WRONG_CONSENSUS_SHARE) return 'suspectKey';
  if (facilityIndex < MAX_HARD_FACILITY) return 'tooHard';
  if (facilityIndex > MIN_EASY_FACILITY) return 'tooEasy';
  return discriminationIndex !== null && discriminationIndex < MIN_GOOD_DISCRIMINATION
    ? 'weakDiscrimination'
    : 'good';
}

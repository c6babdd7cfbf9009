import { calculatePercent } from '../attempts/marks.js';
import { sumByTopic, type TopicScore } from '../attempts/scoring.js';

type ComparableResult = { examId: string; memberId: string; percent: number | null; completedAt: Date };

export type TopicPercentRow = { topicId: string; percent: number };

const HIGHLIGHTED_TOPIC_COUNT = 3;

function isBetterResult(result: ComparableResult, other: ComparableResult): boolean {
  const difference = (result.percent ?? -1) - (other.percent ?? -1);
  return difference === 0 ? result.completedAt < other.completedAt : difference > 0;
}

/** Keeps the result that counts for each exam and member: the highest percent, then the earliest. */
export function pickBestResults<Result extends ComparableResult>(results: readonly Result[]): Result[] {
  const bestByKey = new Map<string, Result>();
  for (const result of results) {
    const key = `${result.examId}:${result.memberId}`;
    const best = bestByKey.get(key);
    if (!best || isBetterResult(result, best)) bestByKey.set(key, result);
  }
  return [...bestByKey.values()];
}

/** Maps each percent to its rank. Equal percents share a rank, and the next rank skips: 1, 2, 2, 4. */
export function rankPercents(percents: readonly number[]): Map<number, number> {
  const ranksByPercent = new Map<number, number>();
  percents
    .toSorted((first, second) => second - first)
    .forEach((percent, index) => ranksByPercent.set(percent, ranksByPercent.get(percent) ?? index + 1));
  return ranksByPercent;
}

/** Returns the share of marks earned per topic, highest first. Negative marking cannot take it below 0. */
export function rankTopics(topicScores: readonly TopicScore[]): TopicPercentRow[] {
  return sumByTopic(topicScores)
    .map(({ topicId, score, totalMarks }) => ({
      topicId,
      percent: calculatePercent(Math.max(0, score), totalMarks),
    }))
    .sort((first, second) => second.percent - first.percent);
}

/** Takes both ends of `rankedTopics`. No topic is in both lists, and one with full marks is never weak. */
export function highlightTopics<Topic extends TopicPercentRow>(
  rankedTopics: readonly Topic[],
): { strongestTopics: Topic[]; weakestTopics: Topic[] } {
  const middleIndex = Math.ceil(rankedTopics.length / 2);
  const upperHalf = rankedTopics.slice(0, middleIndex).filter(({ percent }) => percent > 0);
  const others = rankedTopics.slice(upperHalf.length).filter(({ percent }) => percent < 100);
  return {
    strongestTopics: upperHalf.slice(0, HIGHLIGHTED_TOPIC_COUNT),
    weakestTopics: others.reverse().slice(0, HIGHLIGHTED_TOPIC_COUNT),
  };
}

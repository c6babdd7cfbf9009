import { LRUCache } from 'lru-cache';
import type { MemberContext } from '../../context.js';
import { readAttempt } from './queries.js';
import { loadQuestionSet, type QuestionSet } from './questionSets.js';

/** What validating a change needs. None of it changes after the attempt has started. */
export type PinnedSettings = { questionSet: QuestionSet; allowBookmark: boolean };

const MAX_CACHED_ATTEMPT_COUNT = 40_000;

/** An entry holds its question set, so it must not outlive the exam by long. */
const CACHE_LIFETIME_MS = 30 * 60_000;

const settingsCache = new LRUCache<string, PinnedSettings & { memberId: string }>({
  max: MAX_CACHED_ATTEMPT_COUNT,
  ttl: CACHE_LIFETIME_MS,
  ttlAutopurge: true,
});

/** Checks no access: the caller must not reveal anything about the result. */
export function findCachedSettings(attemptId: string): PinnedSettings | undefined {
  return settingsCache.get(attemptId);
}

/** A cached entry serves only the attempt's own candidate. Anyone else meets row-level security. */
export async function loadPinnedSettings(
  { transaction, dependencies, actor }: MemberContext,
  attemptId: string,
): Promise<PinnedSettings> {
  const cached = settingsCache.get(attemptId);
  if (cached?.memberId === actor.memberId) return cached;

  const { questionSetId, allowBookmark, memberId } = await readAttempt(transaction, attemptId);
  const settings = {
    questionSet: await loadQuestionSet(dependencies.database, questionSetId),
    allowBookmark,
    memberId,
  };
  settingsCache.set(attemptId, settings);
  return settings;
}

import { LRUCache } from 'lru-cache';
import type { MemberContext } from '../../context.js';
import { readAttempt, type Attempt } from './queries.js';
import { loadQuestionSet, type QuestionSet } from './questionSets.js';

/** What validating a change needs. None of it changes after the attempt has started. */
export type PinnedSettings = { questionSet: QuestionSet; allowBookmark: boolean };

const MAX_CACHED_ATTEMPT_COUNT = 40_000;

const settingsCache = new LRUCache<string, Pick<Attempt, 'questionSetId' | 'allowBookmark'>>({
  max: MAX_CACHED_ATTEMPT_COUNT,
});

/** The cache key includes the member, so an entry serves only someone whom row-level security has admitted. */
export async function loadPinnedSettings(
  { transaction, dependencies, actor }: MemberContext,
  attemptId: string,
): Promise<PinnedSettings> {
  const cacheKey = `${actor.memberId}:${attemptId}`;
  const { questionSetId, allowBookmark } =
    settingsCache.get(cacheKey) ?? (await readAttempt(transaction, attemptId));
  settingsCache.set(cacheKey, { questionSetId, allowBookmark });
  return { questionSet: await loadQuestionSet(dependencies.database, questionSetId), allowBookmark };
}

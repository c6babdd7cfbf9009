import { i18n } from '../../i18n';
import { listRefusedItems } from '../../lib/apiError';
import type { Exam } from '../../lib/examsApi';
import type { ConflictSection } from '../ui';

/** The candidates and groups that an exam is assigned to. */
export type Audience = Pick<Exam, 'candidateIds' | 'groupIds'>;

/** Returns an empty string when nobody is selected. */
export function describeAudience({ candidateIds, groupIds }: Audience): string {
  return [
    ...(groupIds.length > 0 ? [i18n.t('exams.audience.groupCount', { count: groupIds.length })] : []),
    ...(candidateIds.length > 0 ? [i18n.t('common.candidates', { count: candidateIds.length })] : []),
  ].join(' + ');
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excluded = new Set(excludedIds);
  return ids.filter((id) => !excluded.has(id));
}

function combineIds(mine: string[], theirs: string[], original: string[]): string[] {
  const removedByThem = subtractIds(original, theirs);
  const addedByThem = subtractIds(theirs, original);
  return [...new Set([...subtractIds(mine, removedByThem), ...addedByThem])];
}

/** Keeps the additions and removals of both authors. */
export function createAudienceConflictSection<
  Values extends { audience: Audience },
>(): ConflictSection<Values> {
  return {
    label: i18n.t('exams.audience.label'),
    keys: ['audience'],
    describe: ({ audience }) => describeAudience(audience),
    combine: ({ audience: mine }, { audience: theirs }, { audience: original }) =>
      ({
        audience: {
          candidateIds: combineIds(mine.candidateIds, theirs.candidateIds, original.candidateIds),
          groupIds: combineIds(mine.groupIds, theirs.groupIds, original.groupIds),
        },
      }) as Partial<Values>,
  };
}

/**
 * Returns `audience` without the deleted groups and former candidates that `error` names, or null if it names
 * none. The picker no longer lists them, so the user cannot deselect them.
 */
export function removeRefusedAudience(error: unknown, audience: Audience): Audience | null {
  const candidateIds = listRefusedItems(error, 'candidateIds', audience.candidateIds);
  const groupIds = listRefusedItems(error, 'groupIds', audience.groupIds);
  if (candidateIds.length + groupIds.length === 0) return null;
  return {
    candidateIds: subtractIds(audience.candidateIds, candidateIds),
    groupIds: subtractIds(audience.groupIds, groupIds),
  };
}

import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { selectRows } from '../../db/queryHelpers.js';
import type { StoredContentAssets } from '../content/schemas.js';
import { computeContentHash, type QuestionContent } from './content.js';
import { questions, questionVersions, type QuestionVersionRow } from './tables.js';

/** `id` is the question's. */
export type QuestionDraft = QuestionContent & {
  id: string;
  topicId: string;
  promptAssets: StoredContentAssets;
  solutionAssets: StoredContentAssets;
};

function toVersionRow(
  { actor, now }: MemberContext,
  draft: QuestionDraft,
  version: number,
): QuestionVersionRow {
  return {
    ...draft,
    id: randomUUID(),
    instituteId: actor.instituteId,
    questionId: draft.id,
    version,
    createdBy: actor.memberId,
    createdAt: now,
  };
}

function toQuestionRow(version: QuestionVersionRow): typeof questions.$inferSelect {
  return {
    id: version.questionId,
    instituteId: version.instituteId,
    currentVersionId: version.id,
    type: version.type,
    topicId: version.topicId,
    searchText: [version.stem, ...version.options].join('\n').normalize('NFC').toLowerCase(),
    contentHash: computeContentHash(version),
    updatedAt: version.createdAt,
    deletedAt: null,
  };
}

export async function insertQuestions(
  context: MemberContext,
  drafts: readonly QuestionDraft[],
): Promise<void> {
  const versions = drafts.map((draft) => toVersionRow(context, draft, 1));
  await context.transaction.insert(questions).select(selectRows(questions, versions.map(toQuestionRow)));
  await context.transaction.insert(questionVersions).select(selectRows(questionVersions, versions));
}

/** Adds the version after `version` to each existing question and makes it current. Restores a deleted question. */
export async function appendVersions(
  context: MemberContext,
  drafts: readonly (QuestionDraft & { version: number })[],
): Promise<void> {
  const versions = drafts.map((draft) => toVersionRow(context, draft, draft.version + 1));
  await context.transaction.insert(questionVersions).select(selectRows(questionVersions, versions));
  await context.transaction
    .insert(questions)
    .select(selectRows(questions, versions.map(toQuestionRow)))
    .onConflictDoUpdate({
      target: questions.id,
      set: {
        currentVersionId: sql`excluded.current_version_id`,
        type: sql`excluded.type`,
        topicId: sql`excluded.topic_id`,
        searchText: sql`excluded.search_text`,
        contentHash: sql`excluded.content_hash`,
        updatedAt: sql`excluded.updated_at`,
        deletedAt: null,
      },
    });
}

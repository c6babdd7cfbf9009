import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { signContentAssets } from '../content/assets.js';
import { computeContentHash } from '../questions/content.js';
import { questions } from '../questions/tables.js';
import type { PortableQuestion } from './parsedQuestion.js';
import type { ImportItem, ImportItemQuery } from './schemas.js';
import { questionImportItems, questionImports, type ImportItemRow } from './tables.js';

export async function findImport(
  transaction: Transaction,
  id: string,
): Promise<typeof questionImports.$inferSelect> {
  const [questionImport] = await transaction.select().from(questionImports).where(eq(questionImports.id, id));
  if (!questionImport) throw createNotFoundError('question import', id);
  return questionImport;
}

/** Returns the `candidates` that are in neither the bank nor `seenHashes`, and adds them to `seenHashes`. */
export async function filterNewQuestions<Question extends PortableQuestion>(
  transaction: Transaction,
  candidates: Question[],
  seenHashes: Set<string>,
): Promise<Question[]> {
  const hashes = candidates.map(computeContentHash);
  const bankRows = await transaction
    .select({ contentHash: questions.contentHash })
    .from(questions)
    .where(and(isAnyOf(questions.contentHash, hashes), isNull(questions.deletedAt)));
  for (const { contentHash } of bankRows) seenHashes.add(contentHash);
  return candidates.filter((_question, index) => {
    const hash = hashes[index] ?? '';
    const isNew = !seenHashes.has(hash);
    seenHashes.add(hash);
    return isNew;
  });
}

function matchItemFilter(filter: ImportItemQuery['filter']): SQL | undefined {
  if (filter !== 'warning') return filter && eq(questionImportItems.status, filter);
  return and(eq(questionImportItems.status, 'ready'), sql`${questionImportItems.warnings} <> '[]'`);
}

function toImportItem(
  { signFileUrl }: MemberContext,
  { position, question, ...row }: ImportItemRow,
): ImportItem {
  const assets = question && signContentAssets([question.promptAssets, question.solutionAssets], signFileUrl);
  return { ...row, id: position, question: question && assets && { ...question, assets } };
}

export async function listImportItems(
  context: MemberContext,
  importId: string,
  { filter, cursor, limit }: ImportItemQuery,
): Promise<Page<ImportItem>> {
  await findImport(context.transaction, importId);
  const afterPosition = decodeCursor(cursor, z.int32()) ?? -1;
  const rows = await context.transaction
    .select()
    .from(questionImportItems)
    .where(
      and(
        eq(questionImportItems.importId, importId),
        gt(questionImportItems.position, afterPosition),
        matchItemFilter(filter),
      ),
    )
    .orderBy(questionImportItems.position)
    .limit(limit + 1);
  const { items, nextCursor } = createPage(rows, limit, (row) => row.position);
  return { items: items.map((row) => toImportItem(context, row)), nextCursor };
}

import { randomUUID } from 'node:crypto';
import type { LongRunningContext, MemberContext } from '../../context.js';
import { selectRows } from '../../db/queryHelpers.js';
import { buildContentAssetsBatch, type ContentAssetsResult } from '../content/service.js';
import { splitIntoBatches } from './batches.js';
import { createFileTaskRunner } from './files/fileTasks.js';
import { createNotice } from './notices.js';
import { isQuestionEntry, type ParsedEntry, type QuestionEntry } from './parsedQuestion.js';
import type { ParseTask } from './parseProcess.js';
import type { ParsedFile } from './parseQuestionFile.js';
import { filterNewQuestions, listImportItems } from './queries.js';
import type { QuestionImport } from './schemas.js';
import { storeImages } from './storeImages.js';
import { questionImportItems, questionImports, type ImportItemRow } from './tables.js';

type ItemContent = Pick<ImportItemRow, 'question' | 'reason' | 'warnings'>;

const PREVIEW_COUNT = 20;
const MAX_LISTED_SKIPPED_COUNT = 200;

const parseInSubprocess = createFileTaskRunner<ParseTask, ParsedFile>(
  new URL('./parseProcess.js', import.meta.url),
);

function attachAssets({ question, warnings }: QuestionEntry, results: ContentAssetsResult[]): ItemContent {
  const [promptAssets, solutionAssets] = results.flatMap((result) =>
    'assets' in result ? [result.assets] : [],
  );
  if (promptAssets && solutionAssets) {
    return { question: { ...question, promptAssets, solutionAssets }, reason: null, warnings };
  }
  const [problem] = results.flatMap((result) => ('problem' in result ? [result.problem] : []));
  const code = problem?.code === 'invalid_formula' ? 'invalidFormula' : 'tooLong';
  return { question: null, reason: createNotice(code, problem?.fields?.formula), warnings: [] };
}

async function buildItemContents(
  { transaction }: MemberContext,
  entries: ParsedEntry[],
): Promise<ItemContent[]> {
  const textGroups = entries.flatMap((entry) => {
    if (!isQuestionEntry(entry)) return [[], []];
    const { stem, options, explanation, flashCard } = entry.question;
    return [
      [stem, ...options],
      [explanation, flashCard],
    ];
  });
  const results = await buildContentAssetsBatch(transaction, textGroups);
  return entries.map((entry, index) =>
    isQuestionEntry(entry)
      ? attachAssets(entry, results.slice(2 * index, 2 * index + 2))
      : { question: null, reason: entry.reason, warnings: [] },
  );
}

async function stageBatch(
  context: MemberContext,
  entries: ParsedEntry[],
  {
    importId,
    firstPosition,
    seenHashes,
  }: { importId: string; firstPosition: number; seenHashes: Set<string> },
): Promise<ImportItemRow[]> {
  const contents = await buildItemContents(context, entries);
  const questions = contents.flatMap(({ question }) => question ?? []);
  const newQuestions = new Set(await filterNewQuestions(context.transaction, questions, seenHashes));
  const rows = contents.map((content, index): ImportItemRow => {
    const { line = 0, excerpt = '' } = entries[index] ?? {};
    const status = !content.question ? 'skipped' : newQuestions.has(content.question) ? 'ready' : 'duplicate';
    const { instituteId } = context.actor;
    return { ...content, instituteId, importId, position: firstPosition + index, line, excerpt, status };
  });
  await context.transaction.insert(questionImportItems).select(selectRows(questionImportItems, rows));
  return rows;
}

/** Parses a file and stores its questions for the preview. Nothing reaches the bank before the commit. */
export async function stageImport(context: LongRunningContext, task: ParseTask): Promise<QuestionImport> {
  const { format, entries, images, layout } = await parseInSubprocess(task);
  const importId = randomUUID();
  const mappingProblem = layout?.problem ?? null;
  await context.runTransaction(async ({ transaction, actor, now }) => {
    await transaction.insert(questionImports).values({
      id: importId,
      instituteId: actor.instituteId,
      createdBy: actor.memberId,
      createdAt: now,
      mappingProblem,
    });
  });

  const rows: ImportItemRow[] = [];
  const seenHashes = new Set<string>();
  for (const batch of splitIntoBatches(entries)) {
    const batchWithImages = await storeImages(context, batch, images);
    const progress = { importId, firstPosition: rows.length, seenHashes };
    rows.push(...(await context.runTransaction((member) => stageBatch(member, batchWithImages, progress))));
  }

  const readyRows = rows.filter(({ status }) => status === 'ready');
  const duplicateCount = rows.filter(({ status }) => status === 'duplicate').length;
  return context.runTransaction(async (member) => ({
    id: importId,
    format,
    questionCount: readyRows.length + duplicateCount,
    duplicateCount,
    warningCount: readyRows.filter(({ warnings }) => warnings.length > 0).length,
    skippedCount: rows.length - readyRows.length - duplicateCount,
    withoutTopicCount: readyRows.filter(({ question }) => question?.topicName === null).length,
    isColumnMappingRequired: mappingProblem !== null,
    layout,
    preview: (await listImportItems(member, importId, { filter: 'ready', limit: PREVIEW_COUNT })).items,
    skippedQuestions: (
      await listImportItems(member, importId, { filter: 'skipped', limit: MAX_LISTED_SKIPPED_COUNT })
    ).items,
  }));
}

import path from 'node:path';
import { desc, eq } from 'drizzle-orm';
import type { LongRunningContext, MemberContext } from '../../../context.js';
import { CSV_CONTENT_TYPE } from '../../../csv/formatCsv.js';
import { isAnyOf } from '../../../db/queryHelpers.js';
import { ApiError } from '../../../errors.js';
import type { Download } from '../../../http/schemas.js';
import type { StoredContentImage } from '../../content/schemas.js';
import { matchQuestionFilter } from '../../questions/queries.js';
import type { QuestionFilter } from '../../questions/schemas.js';
import { questions, questionVersions } from '../../questions/tables.js';
import { topics } from '../../topics/tables.js';
import { splitIntoBatches } from '../batches.js';
import { createFileTaskRunner } from '../files/fileTasks.js';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../limits.js';
import type { PortableQuestion } from '../parsedQuestion.js';
import type { ExportQuery, ExportSummary } from '../schemas.js';
import type { ExportTask } from './exportProcess.js';
import type { ExportedImages } from './formatMoodleXml.js';

type ExportedQuestion = { question: PortableQuestion; images: StoredContentImage[] };

const FILE_TYPES = {
  csv: { fileName: 'questions.csv', contentType: CSV_CONTENT_TYPE },
  moodleXml: { fileName: 'questions.xml', contentType: 'application/xml; charset=utf-8' },
};

const formatInSubprocess = createFileTaskRunner<ExportTask, Buffer>(
  new URL('./exportProcess.js', import.meta.url),
);

/** An export stays within the import's limits, so that it can always be imported again. */
function createTooLargeError(): ApiError {
  const message = `export exceeds ${MAX_ROW_COUNT} questions or ${MAX_FILE_BYTES} bytes; narrow the filter`;
  return new ApiError(413, 'export_too_large', message);
}

export async function summarizeExport(
  { transaction }: MemberContext,
  filter: QuestionFilter,
): Promise<ExportSummary> {
  return {
    questionCount: await transaction.$count(questions, matchQuestionFilter(filter)),
    maxQuestionCount: MAX_ROW_COUNT,
  };
}

async function loadQuestions(
  { transaction }: MemberContext,
  filter: QuestionFilter,
): Promise<ExportedQuestion[]> {
  const bankRows = await transaction
    .select({ versionId: questions.currentVersionId, topicName: topics.name })
    .from(questions)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .where(matchQuestionFilter(filter))
    .orderBy(topics.name, desc(questions.updatedAt), desc(questions.id))
    .limit(MAX_ROW_COUNT + 1);
  if (bankRows.length > MAX_ROW_COUNT) throw createTooLargeError();

  const exportedQuestions: ExportedQuestion[] = [];
  for (const batch of splitIntoBatches(bankRows)) {
    const isInBatch = isAnyOf(
      questionVersions.id,
      batch.map(({ versionId }) => versionId),
    );
    const versions = await transaction.select().from(questionVersions).where(isInBatch);
    const versionsById = new Map(versions.map((version) => [version.id, version]));
    for (const { versionId, topicName } of batch) {
      const version = versionsById.get(versionId);
      if (!version) continue;
      const { type, stem, options, correct, allowChipReuse, explanation, flashCard, marks } = version;
      // A stored key was checked against its type when it was saved.
      const question = {
        type,
        stem,
        options,
        correct,
        allowChipReuse,
        explanation,
        flashCard,
        marks,
        topicName,
      } as PortableQuestion;
      exportedQuestions.push({
        question,
        images: [...version.promptAssets.images, ...version.solutionAssets.images],
      });
    }
  }
  return exportedQuestions;
}

async function readImages(
  { dependencies }: LongRunningContext,
  usedImages: StoredContentImage[],
): Promise<ExportedImages> {
  const images = new Map<string, { extension: string; base64: string }>();
  let totalLength = 0;
  for (const { id, storageKey } of usedImages) {
    const image = images.get(id) ?? {
      extension: path.extname(storageKey).slice(1),
      base64: (await dependencies.fileStorage.read(storageKey)).toString('base64'),
    };
    images.set(id, image);
    totalLength += image.base64.length;
    if (totalLength > MAX_FILE_BYTES) throw createTooLargeError();
  }
  return images;
}

export async function exportQuestions(
  context: LongRunningContext,
  { format, ...filter }: ExportQuery,
): Promise<Download> {
  const exportedQuestions = await context.runTransaction((member) => loadQuestions(member, filter));
  const usedImages = format === 'csv' ? [] : exportedQuestions.flatMap(({ images }) => images);
  const data = await formatInSubprocess({
    format,
    questions: exportedQuestions.map(({ question }) => question),
    images: await readImages(context, usedImages),
  });
  if (data.length > MAX_FILE_BYTES) throw createTooLargeError();
  return { ...FILE_TYPES[format], data };
}

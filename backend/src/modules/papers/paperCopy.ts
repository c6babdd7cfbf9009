import { z } from 'zod';
import type { LongRunningContext, MemberContext } from '../../context.js';
import { idSchema, instantInputSchema, nameSchema } from '../../http/schemas.js';
import { parseInput } from '../../http/validation.js';
import { getExam } from '../exams/queries.js';
import { examInputSchema } from '../exams/schemas.js';
import { saveExam } from '../exams/service.js';
import { getPaperExam } from './paperExams.js';
import { storePaperFiles } from './paperUpload.js';
import type { Paper } from './schemas.js';
import { updatePaper } from './service.js';
import type { PaperRow } from './tables.js';

const DRAFT_WINDOW_MS = 7 * 24 * 60 * 60_000;

export const paperCopySchema = z.object({
  copyId: idSchema.describe('The exam ID of the copy.'),
  title: nameSchema,
  opensAt: instantInputSchema.describe('The copy closes a week later, until an author changes it.'),
});

type PaperCopy = z.output<typeof paperCopySchema>;

/** Returns the source's row, which names the files to copy. */
async function createDraftCopy(
  context: MemberContext,
  sourceId: string,
  { copyId, title, opensAt }: PaperCopy,
): Promise<PaperRow> {
  const { exam, paper } = await getPaperExam(context.transaction, sourceId);
  const { candidateIds, groupIds } = await getExam(context, sourceId);
  const { topicIds, scheme, areResultsHeld } = paper;

  // Parsing fills in the defaults of the settings that only online exams use.
  const input = parseInput(examInputSchema, {
    version: 0,
    kind: 'paper',
    title,
    opensAt: opensAt.toISOString(),
    closesAt: new Date(opensAt.getTime() + DRAFT_WINDOW_MS).toISOString(),
    candidateIds,
    groupIds,
    passPercent: exam.passPercent,
    totalMarks: exam.paperTotalMarks,
  });
  await saveExam(context, copyId, input);
  await updatePaper(context, copyId, { topicIds, scheme, areResultsHeld });
  return paper;
}

/** The copy gets its own files, because deleting or replacing either paper removes its directory. */
export async function copyPaper(
  context: LongRunningContext,
  sourceId: string,
  copy: PaperCopy,
): Promise<Paper> {
  const { fileStorage } = context.dependencies;
  const { pages, originalKey } = await context.runTransaction((memberContext) =>
    createDraftCopy(memberContext, sourceId, copy),
  );

  const images = await Promise.all(
    pages.map(async ({ storageKey, width, height }) => ({
      data: await fileStorage.read(storageKey),
      width,
      height,
    })),
  );
  const pdf = originalKey === null ? undefined : await fileStorage.read(originalKey);
  return storePaperFiles(context, copy.copyId, { images, pdf });
}

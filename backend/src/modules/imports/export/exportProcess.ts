import { serveFileTasks } from '../files/fileTasks.js';
import type { PortableQuestion } from '../parsedQuestion.js';
import type { ExportFormat } from '../schemas.js';
import { formatMoodleXml, type ExportedImages } from './formatMoodleXml.js';
import { formatQuestionsCsv } from './formatQuestionsCsv.js';

export type ExportTask = { format: ExportFormat; questions: PortableQuestion[]; images: ExportedImages };

serveFileTasks(({ format, questions, images }: ExportTask) =>
  Buffer.from(
    format === 'csv' ? formatQuestionsCsv(questions, 'Markdown') : formatMoodleXml(questions, images),
  ),
);

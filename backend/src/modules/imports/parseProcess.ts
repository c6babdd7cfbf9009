import { serveFileTasks } from './files/fileTasks.js';
import type { SourceFile } from './files/sourceFile.js';
import { parseQuestionFile } from './parseQuestionFile.js';
import type { MappingChoices } from './spreadsheet/columnMapping.js';

export type ParseTask = { file: SourceFile; choices: MappingChoices | undefined };

serveFileTasks(({ file, choices }: ParseTask) => parseQuestionFile(file, choices));

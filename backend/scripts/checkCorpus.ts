import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { compareQuestionFile, expectedQuestionFileSchema } from './corpus/compareQuestionFile.js';
import { compareStatistics, expectedStatisticsSchema } from './corpus/compareStatistics.js';
import type { Comparison } from './corpus/comparison.js';

const expectedSchema = z.object({
  questionFiles: z.record(z.string(), expectedQuestionFileSchema).default({}),
  statistics: z.record(z.string(), expectedStatisticsSchema).default({}),
});

function printComparison(fileName: string, { summary, differences }: Comparison): boolean {
  console.log(`${differences.length === 0 ? 'pass' : 'FAIL'}  ${fileName}: ${summary}`);
  for (const difference of differences) console.log(`        ${difference}`);
  return differences.length === 0;
}

async function checkCorpus(directory: string): Promise<boolean> {
  const readCorpusFile = (fileName: string): Promise<Buffer> => readFile(path.join(directory, fileName));
  const expected = expectedSchema.parse(JSON.parse(String(await readCorpusFile('expected.json'))));
  const outcomes: boolean[] = [];
  for (const [name, expectedFile] of Object.entries(expected.questionFiles)) {
    const file = { name, bytes: await readCorpusFile(name) };
    outcomes.push(printComparison(name, await compareQuestionFile(file, expectedFile)));
  }
  for (const [name, expectedFigures] of Object.entries(expected.statistics)) {
    outcomes.push(
      printComparison(name, compareStatistics(String(await readCorpusFile(name)), expectedFigures)),
    );
  }
  console.log(`${outcomes.filter(Boolean).length} of ${outcomes.length} files match expected.json`);
  return outcomes.every(Boolean);
}

const [corpusDirectory] = process.argv.slice(2);
if (corpusDirectory) {
  process.exitCode = (await checkCorpus(corpusDirectory)) ? 0 : 1;
} else {
  console.error('Usage: npm run corpus -- <directory that contains expected.json>');
  process.exitCode = 2;
}

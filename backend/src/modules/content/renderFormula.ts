import { LRUCache } from 'lru-cache';

import { createTaskRunner, TaskAbortedError } from '../../subprocess/taskProcess.js';
import { formatFormula } from './contentTokens.js';
import type { FormulaTask } from './formulaProcess.js';
import type { Formula, InvalidFormula } from './schemas.js';

export const MAX_FORMULA_LENGTH = 1_000;

const formulaCache = new LRUCache<string, Formula>({
  maxSize: 16_000_000,
  sizeCalculation: (formula) => formula.svg.length,
});

// Typesetting is synchronous and would delay answer saves. This timeout includes the start of the process.
const typesetInSubprocess = createTaskRunner<FormulaTask, Formula | InvalidFormula>(
  new URL('./formulaProcess.js', import.meta.url),
  { timeoutMs: 60_000, maxHeapMegabytes: 512 },
);

export async function renderFormula(tex: string, isBlock: boolean): Promise<Formula | InvalidFormula> {
  if (tex.length > MAX_FORMULA_LENGTH) {
    return { tex, reason: `The formula has ${tex.length} characters, the limit is ${MAX_FORMULA_LENGTH}` };
  }
  const cacheKey = formatFormula(tex, isBlock);
  const cachedFormula = formulaCache.get(cacheKey);
  if (cachedFormula) return cachedFormula;

  try {
    const result = await typesetInSubprocess({ tex, isBlock });
    if ('svg' in result) formulaCache.set(cacheKey, result);
    return result;
  } catch (error) {
    if (error instanceof TaskAbortedError) return { tex, reason: 'The formula is too complex' };
    throw error;
  }
}

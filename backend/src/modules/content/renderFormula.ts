import { setImmediate } from 'node:timers/promises';
import { createContext, Script } from 'node:vm';

import { LRUCache } from 'lru-cache';

import { formatFormula } from './contentTokens.js';
import { convertFormulaSvg } from './formulaSvg.js';
import type { Formula, InvalidFormula } from './schemas.js';

export const MAX_FORMULA_LENGTH = 1_000;
const MAX_SVG_LENGTH = 500_000;
const RENDER_TIMEOUT_MS = 1_000;

const formulaCache = new LRUCache<string, Formula>({
  maxSize: 16_000_000,
  sizeCalculation: (formula) => formula.svg.length,
});

const timeoutScript = new Script('task()');
const timeoutContext = createContext();

/** A short input can loop for minutes (`\begin{alignat}{999999999}`), and only node:vm can interrupt it. */
function runWithTimeout<Result>(task: () => Result): Result {
  timeoutContext.task = task;
  return timeoutScript.runInContext(timeoutContext, { timeout: RENDER_TIMEOUT_MS }) as Result;
}

function getFailureReason(error: unknown): string {
  const { code, message } = error as { code?: string; message?: string };
  if (code === 'ERR_SCRIPT_EXECUTION_TIMEOUT') return 'The formula is too complex';
  return message ?? 'The formula is not valid LaTeX';
}

export async function renderFormula(tex: string, isBlock: boolean): Promise<Formula | InvalidFormula> {
  if (tex.length > MAX_FORMULA_LENGTH) {
    return { tex, reason: `The formula has ${tex.length} characters, the limit is ${MAX_FORMULA_LENGTH}` };
  }
  const cacheKey = formatFormula(tex, isBlock);
  const cachedFormula = formulaCache.get(cacheKey);
  if (cachedFormula) return cachedFormula;

  // Loaded on first use: most server processes never render a formula.
  const { typesetTex } = await import('./mathJax.js');
  // Typesetting is synchronous, so pending requests are served before each formula.
  await setImmediate();
  try {
    const formula = { tex, isBlock, ...convertFormulaSvg(runWithTimeout(() => typesetTex(tex, isBlock))) };
    if (formula.svg.length > MAX_SVG_LENGTH) return { tex, reason: 'The formula is too large' };
    formulaCache.set(cacheKey, formula);
    return formula;
  } catch (error) {
    return { tex, reason: getFailureReason(error) };
  }
}

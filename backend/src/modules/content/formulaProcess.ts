// The entry point of the child process that `renderFormula` forks.
import { createContext, Script } from 'node:vm';

import { serveTasks } from '../../subprocess/taskProcess.js';
import { convertFormulaSvg } from './formulaSvg.js';
import { typesetTex } from './mathJax.js';
import type { Formula, InvalidFormula } from './schemas.js';

export type FormulaTask = Pick<Formula, 'tex' | 'isBlock'>;

const MAX_SVG_LENGTH = 500_000;
const TYPESET_TIMEOUT_MS = 3_000;

const timeoutScript = new Script('task()');
const timeoutContext = createContext();

/** A short input can loop for minutes (`\begin{alignat}{999999999}`). node:vm interrupts it and keeps MathJax loaded. */
function runWithTimeout<Result>(task: () => Result): Result {
  timeoutContext.task = task;
  return timeoutScript.runInContext(timeoutContext, { timeout: TYPESET_TIMEOUT_MS }) as Result;
}

function getFailureReason(error: unknown): string {
  const { code, message } = error as { code?: string; message?: string };
  if (code === 'ERR_SCRIPT_EXECUTION_TIMEOUT' || error instanceof RangeError)
    return 'The formula is too complex';
  return message ?? 'The formula is not valid LaTeX';
}

serveTasks<FormulaTask, Formula | InvalidFormula>(async ({ tex, isBlock }) => {
  try {
    const formula = { tex, isBlock, ...convertFormulaSvg(runWithTimeout(() => typesetTex(tex, isBlock))) };
    return formula.svg.length > MAX_SVG_LENGTH ? { tex, reason: 'The formula is too large' } : formula;
  } catch (error) {
    return { tex, reason: getFailureReason(error) };
  }
});

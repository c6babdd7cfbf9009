import { fork, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';

const MAX_PROCESS_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

type TaskReply<Output> = { output: Output } | { errorStack: string };

export type TaskLimits = {
  timeoutMs: number;
  maxHeapMegabytes: number;
  /** False ends the process after each task, which returns its memory. True unless stated. */
  isProcessReused?: boolean;
};

/** The task ran past `timeoutMs`, or its process died, usually from exceeding `maxHeapMegabytes`. */
export class TaskAbortedError extends Error {
  readonly isTimeout: boolean;

  constructor(child: ChildProcess, cause: unknown) {
    super(`task process ${child.pid} ended without a reply`, { cause });
    this.isTimeout = child.killed;
  }
}

function sendTask<Output>(child: ChildProcess, input: object, timeoutMs: number): Promise<TaskReply<Output>> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    const handleFailure = (cause: unknown): void => {
      clearTimeout(timer);
      reject(new TaskAbortedError(child, cause));
    };
    child.once('exit', handleFailure).once('error', handleFailure);
    child.once('message', (reply: TaskReply<Output>) => {
      clearTimeout(timer);
      child.off('exit', handleFailure).off('error', handleFailure);
      resolve(reply);
    });
    child.send(input);
  });
}

/**
 * Returns a function that runs CPU-bound tasks in child processes of `entryUrl`, which calls serveTasks.
 * Unlike a worker thread, a process that runs out of memory cannot take the server with it.
 */
export function createTaskRunner<Input extends object, Output>(
  entryUrl: URL,
  { timeoutMs, maxHeapMegabytes, isProcessReused = true }: TaskLimits,
): (input: Input) => Promise<Output> {
  const limitConcurrency = pLimit(MAX_PROCESS_COUNT);
  const idleTimers = new Map<ChildProcess, NodeJS.Timeout>();

  function acquireProcess(): ChildProcess {
    for (const [child, timer] of idleTimers) {
      clearTimeout(timer);
      idleTimers.delete(child);
      if (child.connected) return child;
    }
    const child = fork(fileURLToPath(entryUrl), {
      execArgv: [...process.execArgv, `--max-old-space-size=${maxHeapMegabytes}`],
      serialization: 'advanced',
    });
    // Only a running task's timer keeps the server alive.
    child.unref();
    child.channel?.unref();
    return child;
  }

  function releaseProcess(child: ChildProcess): void {
    const timer = setTimeout(() => {
      idleTimers.delete(child);
      child.kill();
    }, IDLE_TIMEOUT_MS);
    idleTimers.set(child, timer.unref());
  }

  return (input) =>
    limitConcurrency(async () => {
      const child = acquireProcess();
      const reply = await sendTask<Output>(child, input, timeoutMs);
      if (isProcessReused) releaseProcess(child);
      else child.kill();
      if ('errorStack' in reply) throw new Error(`task in ${entryUrl.pathname} failed: ${reply.errorStack}`);
      return reply.output;
    });
}

/** Answers the tasks of createTaskRunner. The process exits when its parent does. */
export function serveTasks<Input, Output>(runTask: (input: Input) => Promise<Output>): void {
  process.on('message', (input: Input) => {
    runTask(input).then(
      (output) => process.send?.({ output }),
      (error: unknown) =>
        process.send?.({ errorStack: error instanceof Error ? error.stack : String(error) }),
    );
  });
}

import { describe, expect, it } from 'vitest';
import { createTaskRunner, TaskAbortedError } from '../../src/subprocess/taskProcess.js';

const ENTRY_URL = new URL('../../src/modules/roster/parseProcess.js', import.meta.url);

describe('createTaskRunner', () => {
  it('aborts a task that exceeds timeoutMs', async () => {
    const runTask = createTaskRunner(ENTRY_URL, { timeoutMs: 1, maxHeapMegabytes: 256 });

    await expect(runTask({ name: '', bytes: Buffer.from('a@example.org') })).rejects.toThrow(
      TaskAbortedError,
    );
  });
});

import { mkdir, readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('database', () => {
  it('releases the connection of a transaction whose BEGIN fails', async () => {
    const { owner, ownerPool } = server.dependencies.database;
    ownerPool.once('acquire', (client) => void client.end());

    await expect(owner.transaction(async () => undefined)).rejects.toThrow();

    expect(ownerPool.totalCount).toBe(ownerPool.idleCount);
  });

  it('analyzes a table after a bulk insert', async () => {
    const { ownerPool } = server.dependencies.database;
    await ownerPool.query(`
      INSERT INTO users (email, created_at) SELECT n || '@example.org', now() FROM generate_series(1, 1000) n;
      SELECT pg_stat_force_next_flush()`);

    await server.runJobs();

    const { rows } = await ownerPool.query("SELECT reltuples FROM pg_class WHERE relname = 'users'");
    expect(rows).toEqual([{ reltuples: 1000 }]);
  });
});

describe('file storage', () => {
  it('leaves no temporary file after a failed write', async () => {
    const { fileStorage } = server.dependencies;
    await mkdir(fileStorage.getPath('failed-write/page.jpg'), { recursive: true });

    await expect(fileStorage.write('failed-write/page.jpg', Buffer.from('page'))).rejects.toThrow();

    expect(await readdir(fileStorage.getPath('failed-write'))).toEqual(['page.jpg']);
  });

  it('reports a failed read as 503', async () => {
    const { fileStorage } = server.dependencies;
    await mkdir(fileStorage.getPath('failed-read/page.jpg'), { recursive: true });

    await expect(fileStorage.read('failed-read/page.jpg')).rejects.toMatchObject({ status: 503 });
  });
});

import { describe, expect, it } from 'vitest';
import { describeSetupFailure } from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { createInstitute } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('server setup', () => {
  it('names each missing production setting', () => {
    expect(() => parseConfig({ DATABASE_URL: 'postgres://localhost/markwell' })).toThrow(
      /SMTP_URL[^]*SIGNING_SECRET/,
    );
  });

  it('keeps the data when two processes migrate a current database', async () => {
    const { admin } = await createInstitute(server);
    const { DATABASE_URL } = server.dependencies.config;

    await Promise.all([applyMigrations(DATABASE_URL), applyMigrations(DATABASE_URL)]);

    expect((await admin.get('/members')).body.items).toHaveLength(4);
  });

  it.each(['ECONNREFUSED', '28P01', '28000'])('says in one line what to do about %s', (code) => {
    expect(describeSetupFailure({ code }, 'postgres://markwell@localhost:5432/markwell')).toMatch(
      /^.*DATABASE_URL.*$/,
    );
  });
});

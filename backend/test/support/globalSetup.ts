import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { applyMigrations } from '../../src/db/migrations.js';

export default async function createTemplateDatabase(project) {
  const templateUrl = replaceDatabaseName(
    loadDevConfig().DATABASE_URL,
    `markwell_template_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(templateUrl);
  await applyMigrations(templateUrl);
  project.provide('templateUrl', templateUrl);

  return () => dropDatabase(templateUrl);
}

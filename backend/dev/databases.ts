import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** The ICU locale makes sorting and `lower()` work for all scripts, whatever the cluster's locale is. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const options = templateUrl
    ? `TEMPLATE ${getQuotedDatabaseName(templateUrl)}`
    : "TEMPLATE template0 ENCODING 'UTF8' LOCALE_PROVIDER icu ICU_LOCALE 'und' LOCALE 'C'";
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ${options}`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INVALID_CATALOG_NAME) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const statement = `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`;
  try {
    await runStatement(maintenanceUrl, `${statement} WITH (FORCE)`);
  } catch (error) {
    // Only a superuser may force out an autovacuum worker. A plain DROP cancels it and waits.
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    await runStatement(maintenanceUrl, statement);
  }
}

/** One line that says what to do about a failed database setup, or undefined for any other error. */
export function describeSetupFailure(error: unknown, databaseUrl: string): string | undefined {
  const { host, username } = new URL(databaseUrl);
  const adviceByCode: Record<string, string> = {
    ECONNREFUSED: `PostgreSQL is not running at ${host}: start it, or set DATABASE_URL to its address.`,
    '28P01': `PostgreSQL refused the password of "${username}": set DATABASE_URL to a working login (see README.md).`,
    '28000': `PostgreSQL has no login "${username}": create it (see README.md), or set DATABASE_URL to another.`,
    [INSUFFICIENT_PRIVILEGE]: `The login "${username}" needs more rights: run ALTER ROLE ${username} CREATEDB CREATEROLE.`,
  };
  return adviceByCode[(error as NodeJS.ErrnoException).code ?? ''];
}

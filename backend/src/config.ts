import { existsSync } from 'node:fs';
import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  FILE_STORAGE_DIRECTORY: z.string().min(1),
  SIGNING_SECRET: z.string().min(32),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;

/** Loads the optional `backend/.env`. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  const environmentFile = new URL('../.env', import.meta.url);
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid settings (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

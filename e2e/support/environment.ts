export type Environment = { appUrl: string; apiUrl: string; serverLogFile: string };

/** Global setup passes these values to the worker processes through an environment variable. */
export function setEnvironment(environment: Environment): void {
  process.env.MARKWELL_E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): Environment {
  const json = process.env.MARKWELL_E2E_ENVIRONMENT;
  if (!json) throw new Error('MARKWELL_E2E_ENVIRONMENT is unset: global setup has not run');
  return JSON.parse(json) as Environment;
}

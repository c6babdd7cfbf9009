import type { z } from 'zod';
import { ApiError } from '../errors.js';

const MAX_REPORTED_ISSUES = 20;

/** A custom issue names its field code in `params.code`; any other issue uses zod's own code. */
function getFieldCode(issue: z.core.$ZodIssue): string {
  return issue.code === 'custom' ? String(issue.params?.code ?? 'invalid') : issue.code;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const message = issues.map((issue) => `${issue.path.join('.') || 'request'}: ${issue.message}`).join('; ');
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), getFieldCode(issue)]));
  throw new ApiError(400, 'invalid_input', message, { fields });
}

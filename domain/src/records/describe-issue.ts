import type { ZodError } from 'zod';

/** Describes the first validation issue as "field: problem". */
export function describeIssue(error: ZodError): string {
  const [issue] = error.issues;
  if (issue === undefined) return error.message;
  return issue.path.length === 0 ? issue.message : `${issue.path.join('.')}: ${issue.message}`;
}

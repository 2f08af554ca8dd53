import { z } from 'zod';

/** An error that the operator can fix; entry points print its message without a stack trace. */
export class StartupError extends Error {}

function describeSetting(name: string, expectation: string): { error: string } {
  return { error: `Set ${name} to ${expectation}.` };
}

const databaseSchema = z.object({
  DATABASE_URL: z
    .string(
      describeSetting('DATABASE_URL', 'a PostgreSQL address such as postgres://user:password@host:5432/roadtally'),
    )
    .regex(/^postgres(ql)?:\/\//),
});

const serverSchema = databaseSchema.extend({
  PORT: z
    .string(describeSetting('PORT', 'the TCP port to listen on, such as 4000'))
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535)
    .transform(Number),
  MEDIA_DIR: z.string(describeSetting('MEDIA_DIR', 'the directory that stores photos and PDFs')).min(1),
  SMTP_URL: z
    .string(describeSetting('SMTP_URL', 'a mail server address such as smtps://user:password@host:465'))
    .regex(/^smtps?:\/\//),
  MAIL_FROM: z.string(describeSetting('MAIL_FROM', 'the sender address of sign-in codes')).includes('@'),
  TRUST_PROXY: z.string().optional(),
});

export type Config = z.infer<typeof serverSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) throw new StartupError(result.error.issues.map((issue) => issue.message).join('\n'));
  return result.data;
}

export function readConfig(environment: Environment): Config {
  return parseEnvironment(serverSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

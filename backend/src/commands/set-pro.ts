import { emailSchema } from '@roadtally/domain/input/credentials';
import { calendarDateSchema } from '@roadtally/domain/records/fields';
import { z } from 'zod';

import { exitOnStartupError, readDatabaseUrl, StartupError } from '../config';
import { connectDatabase } from '../db/client';
import { createLogger } from '../logger';
import { setProStatus } from '../services/subscription';

const USAGE = 'Usage: npm run pro -- grant EMAIL [YYYY-MM-DD] | npm run pro -- end EMAIL';

const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), emailSchema, calendarDateSchema.optional()]),
  z.tuple([z.literal('end'), emailSchema]),
]);

async function main(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new StartupError(USAGE);
  const [action, email, lastDate] = parsedArguments.data;
  const proExpiresAt = lastDate === undefined ? null : `${lastDate}T23:59:59.999Z`;
  if (proExpiresAt !== null && Date.parse(proExpiresAt) < Date.now())
    throw new StartupError(`The last day of Pro, ${lastDate}, is in the past (UTC).`);

  const { db, pool } = await connectDatabase(readDatabaseUrl(process.env), createLogger());
  const isFound = await setProStatus(db, email, { isPro: action === 'grant', proExpiresAt }).finally(() => pool.end());
  if (!isFound) throw new StartupError(`No account has the email ${email}.`);
  console.log(
    action === 'grant' ? `Granted Pro to ${email}; expires ${proExpiresAt ?? 'never'}.` : `Ended Pro for ${email}.`,
  );
}

main().catch(exitOnStartupError);

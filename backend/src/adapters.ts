import type { Logger } from 'pino';

import type { Config } from './config';
import type { Adapters } from './context';
import { createChildProcessReader } from './extraction/child-process-reader';
import { createLogger } from './logger';
import { createSmtpMailer } from './services/mailer';
import { createDiskMediaStore } from './services/media/media-store';

export function createAdapters(config: Config, logger: Logger = createLogger()): Adapters {
  return {
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createDiskMediaStore(config.MEDIA_DIR),
    photoReader: createChildProcessReader(logger),
  };
}

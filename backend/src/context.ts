import type { Logger } from 'pino';

import type { Database } from './db/client';
import type { PhotoReader } from './extraction/photo-reader';
import type { Mailer } from './services/mailer';
import type { MediaStore } from './services/media/media-store';
import type { RateLimiter } from './services/rate-limiter';
import type { PurchaseChecker } from './services/subscription';

/** The implementations that an entry point hands to the server. */
export interface Adapters {
  logger: Logger;
  mailer: Mailer;
  mediaStore: MediaStore;
  photoReader: PhotoReader;
  /** Without one, no route can change Pro status. */
  purchaseChecker?: PurchaseChecker;
}

export interface AppContext extends Adapters {
  db: Database;
  rateLimiter: RateLimiter;
}

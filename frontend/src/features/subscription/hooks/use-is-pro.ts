import { isProActive } from '@roadtally/domain/records/account';
import { millisecondsInMinute } from 'date-fns/constants';

import { useNow } from '@/hooks/use-clock';
import { useUser } from '@/session/use-user';

/** Reads the cached status, so Pro works offline and also expires offline. */
export function useIsPro(): boolean {
  return isProActive(useUser(), useNow(millisecondsInMinute));
}

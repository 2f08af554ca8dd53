import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/device/device';
import type { LocationAccess } from '@/device/location';
import { useOnForeground } from '@/hooks/use-clock';

// Android's quick settings can switch location off while the app stays in the foreground.
const POLL_INTERVAL_MS = 15_000;

/** Undefined until read. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => location.getAccess(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  useOnForeground(() => void refetch());
  return data;
}

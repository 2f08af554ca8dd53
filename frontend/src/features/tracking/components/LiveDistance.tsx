import type { Shift } from '@roadtally/domain/records/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';

import { useLiveRoute } from '../hooks/use-live-route';
import { useSignalStatus } from '../hooks/use-signal-status';

/** The distance so far and the GPS signal. Renders nothing unless this phone is recording `shift`. */
export function LiveDistance({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const liveRoute = useLiveRoute(shift.id);
  const signalStatus = useSignalStatus(shift);
  if (!liveRoute || signalStatus === null) return null;
  return (
    <Row>
      <IconTile name="navigate" tone={signalStatus === 'lost' ? 'warning' : 'accent'} />
      <Stack gap="none" fill>
        <Text variant="figure" testID="live-distance">
          {formatDistance(liveRoute.pointCount === 0 ? null : liveRoute.gpsDistanceM)}
        </Text>
        <Text variant="caption" color="secondary">
          {t(`tracking.signal.${signalStatus}`)}
        </Text>
        {liveRoute.gapMs > 0 && (
          <Text variant="label" color="warning">
            {t('tracking.gap', { duration: formatDuration(liveRoute.gapMs) })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
